import { VideoView, type VideoPlayer } from 'expo-video';

/** A player's picture without the system's controls, letterboxed in its parent. */
export function VideoSurface({ player }: { player: VideoPlayer }) {
  return (
    <VideoView
      player={player}
      style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
      contentFit="contain"
      nativeControls={false}
      playsInline
      // Live Text would run subject and text recognition on a paused frame.
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores clipping and transforms.
      surfaceType="textureView"
    />
  );
}
