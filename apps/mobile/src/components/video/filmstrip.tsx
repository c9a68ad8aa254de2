import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Thumbnail } from '@/services/media/media-services';
import type { SourceVideo } from '@/services/media/source-video';
import { useServices } from '@/stores/context';

const TILE_INDICES = [0, 1, 2, 3, 4, 5, 6, 7];

interface FilmstripProps {
  source: SourceVideo;
  start: number;
  end: number;
}

/** Evenly spaced frames between two times. Fills its parent. Until they load, it repeats the poster. */
export const Filmstrip = memo(function Filmstrip({ source, start, end }: FilmstripProps) {
  const { frames } = useServices().media;
  const [thumbnails, setThumbnails] = useState<Thumbnail[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const interval = (end - start) / TILE_INDICES.length;
    const times = TILE_INDICES.map((index) => start + (index + 0.5) * interval);
    void frames
      .extractThumbnails(source.uri, times)
      // The controls also work on the repeated poster.
      .catch(() => null)
      .then((images) => isCurrent && setThumbnails(images));
    return () => {
      isCurrent = false;
    };
  }, [frames, source.uri, start, end]);

  return (
    <View
      aria-hidden
      aria-busy={!thumbnails}
      testID="filmstrip"
      className="absolute inset-0 flex-row overflow-hidden rounded-xs bg-raised"
    >
      {TILE_INDICES.map((index) => (
        <Image
          key={index}
          source={thumbnails?.[index] ?? source.poster}
          cachePolicy="none"
          style={{ flex: 1, opacity: thumbnails ? 1 : 0.5 }}
        />
      ))}
    </View>
  );
});
