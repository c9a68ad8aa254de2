import { Image, type ImageProps } from 'expo-image';

import type { Rectangle } from '@/lib/frame-geometry';

interface FrameImageProps {
  uri: string;
  rectangle: Rectangle;
  onLoad?: ImageProps['onLoad'];
}

/** A still at `rectangle` of its parent. No copy goes to the image cache, which outlives sign-out. */
export function FrameImage({ uri, rectangle, onLoad }: FrameImageProps) {
  const { x: left, y: top, width, height } = rectangle;
  return (
    <Image
      source={{ uri }}
      contentFit="fill"
      cachePolicy="none"
      allowDownscaling={false}
      style={{ position: 'absolute', left, top, width, height }}
      onLoad={onLoad}
    />
  );
}
