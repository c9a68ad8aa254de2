import { View } from 'react-native';

import { maskColors } from '@/theme/tokens';

import { Silhouette } from './ui/silhouette';

const SIDE_SCALE = 0.68;

/** Three masked figures; `size` is the height of the middle one. */
export function SilhouetteGroup({ size }: { size: number }) {
  return (
    <View className="flex-row items-end justify-center">
      <Silhouette size={size * SIDE_SCALE} color={maskColors.pink} />
      <View className="z-10" style={{ marginHorizontal: -size * 0.2 }}>
        <Silhouette size={size} />
      </View>
      <Silhouette size={size * SIDE_SCALE} color={maskColors.yellow} />
    </View>
  );
}
