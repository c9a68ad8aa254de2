import type { VideoPlayer } from 'expo-video';

const SCRUB_TOLERANCE_SECONDS = 0.1;

export function seekPlayer(player: VideoPlayer, timeSeconds: number): void {
  player.currentTime = timeSeconds;
}

export function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

/** Scrubbing trades exact seeks for fast ones. On Android it also suppresses playback. */
export function setPlayerScrubbing(player: VideoPlayer, isScrubbing: boolean): void {
  const tolerance = isScrubbing ? SCRUB_TOLERANCE_SECONDS : 0;
  player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  player.seekTolerance = { toleranceBefore: tolerance, toleranceAfter: tolerance };
}
