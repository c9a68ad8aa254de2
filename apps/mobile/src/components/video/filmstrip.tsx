import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import type { Thumbnail } from '@/services/media/media-services';
import { useServices } from '@/stores/context';

const THUMBNAIL_COUNT = 8;

interface FilmstripProps {
  videoUri: string;
  start: number;
  end: number;
}

/** Evenly spaced frames between two times. Fills its parent. */
export const Filmstrip = memo(function Filmstrip({ videoUri, start, end }: FilmstripProps) {
  const { frames } = useServices().media;
  const [thumbnails, setThumbnails] = useState<Thumbnail[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const interval = (end - start) / THUMBNAIL_COUNT;
    const times = Array.from({ length: THUMBNAIL_COUNT }, (_, i) => start + (i + 0.5) * interval);
    void frames
      .extractThumbnails(videoUri, times)
      // The controls work on a blank strip.
      .catch(() => [])
      .then((images) => isCurrent && setThumbnails(images));
    return () => {
      isCurrent = false;
    };
  }, [frames, videoUri, start, end]);

  if (!thumbnails) return <Skeleton className="absolute inset-0 rounded-xs" />;
  return (
    <View aria-hidden className="absolute inset-0 flex-row overflow-hidden rounded-xs bg-raised">
      {thumbnails.map((thumbnail, index) => (
        <Image
          key={index}
          source={thumbnail}
          cachePolicy="none"
          transition={150}
          style={{ flex: 1 }}
        />
      ))}
    </View>
  );
});
