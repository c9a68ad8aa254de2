import { useEvent, useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { seekPlayer, setPlayerMuted, setPlayerScrubbing } from './player-control';

const TIME_UPDATE_SECONDS = 0.1;

export type Playback = ReturnType<typeof usePlayback>;

/** A looping player that plays while its screen is focused and the user neither paused nor drags. */
export function usePlayback(uri: string) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const position = useSharedValue(0);

  const isRunning = isFocused && !isPaused && !isScrubbing;
  useEffect(() => {
    // A local file can load before the listener is attached, so `status` alone could stay 'loading'.
    const isLoaded = status === 'readyToPlay' || player.status === 'readyToPlay';
    if (!isRunning) player.pause();
    else if (isLoaded) player.play();
  }, [player, isRunning, status]);

  // expo-video pauses in the background and does not resume, so the controls must show that.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setIsPaused(true);
    });
    return () => subscription.remove();
  }, []);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isRunning) return;
    setPositionSeconds(Math.ceil(currentTime * 2) / 2);
    const advance = currentTime - position.get();
    const isContinuous = advance >= 0 && advance < 1;
    const timing = { duration: TIME_UPDATE_SECONDS * 1000, easing: Easing.linear };
    position.set(isContinuous ? withTiming(currentTime, timing) : currentTime);
  });

  function seek(timeSeconds: number) {
    position.set(timeSeconds);
    setPositionSeconds(timeSeconds);
    seekPlayer(player, timeSeconds);
  }

  return {
    player,
    /** Seconds, interpolated on the UI thread between the player's updates. */
    position,
    /** The position for labels, in steps that keep renders rare. */
    positionSeconds,
    isRunning,
    isPaused,
    isMuted,
    hasFailed: status === 'error',
    seek,
    togglePaused: () => setIsPaused(!isPaused),
    toggleMuted() {
      setPlayerMuted(player, !isMuted);
      setIsMuted(!isMuted);
    },
    beginScrub() {
      setIsScrubbing(true);
      setPlayerScrubbing(player, true);
    },
    endScrub(timeSeconds: number) {
      setPlayerScrubbing(player, false);
      seek(timeSeconds);
      setIsScrubbing(false);
    },
  };
}
