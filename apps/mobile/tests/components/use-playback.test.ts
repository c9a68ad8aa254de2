import { renderHook } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { useLayoutEffect } from 'react';

import { usePlayback } from '@/components/video/use-playback';

import { FakeVideoPlayer } from '../support/fake-expo-video';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn() }));

test('a file that loads before the status listener is attached still plays', () => {
  const player = Object.assign(new FakeVideoPlayer('file:///video.mp4'), { status: 'loading' });
  jest.mocked(useVideoPlayer).mockReturnValue(player);
  renderHook(() => {
    useLayoutEffect(() => player.emit('statusChange', { status: 'readyToPlay' }), []);
    return usePlayback(player.uri);
  });
  expect(player.playing).toBe(true);
});
