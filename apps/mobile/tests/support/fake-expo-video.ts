import { useMemo } from 'react';

/** The members of expo-video's player that the app uses. Time moves only when a test emits it. */
export class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  muted = false;
  currentTime = 0;
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  generateThumbnailsAsync = jest.fn();
  release = jest.fn();
  private listeners = new Set<{ eventName: string; callback: (event: object) => void }>();

  constructor(readonly uri: string) {}

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName: string, callback: (event: object) => void) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(eventName: string, event: object) {
    Object.assign(this, event);
    for (const listener of this.listeners) {
      if (listener.eventName === eventName) listener.callback(event);
    }
  }
}

export const VideoView = 'VideoView';

export const createVideoPlayer = jest.fn((uri: string) => new FakeVideoPlayer(uri));

export function useVideoPlayer(uri: string, setup?: (player: FakeVideoPlayer) => void) {
  return useMemo(() => {
    const player = new FakeVideoPlayer(uri);
    setup?.(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video also ignores a new `setup`.
  }, [uri]);
}
