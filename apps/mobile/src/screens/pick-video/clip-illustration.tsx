import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { QuestionMarkPath } from '@/components/ui/silhouette';
import { silhouette } from '@/theme/silhouette';
import { colors, radii } from '@/theme/tokens';

const CARD_WIDTH = 112;
const CARD_HEIGHT = 152;

interface ClipCardProps {
  transform: string;
  isSelected?: boolean;
}

function ClipCard({ transform, isSelected = false }: ClipCardProps) {
  return (
    <G transform={`${transform} translate(${-CARD_WIDTH / 2} ${-CARD_HEIGHT / 2})`}>
      <Rect
        width={CARD_WIDTH}
        height={CARD_HEIGHT}
        rx={radii.md}
        fill={isSelected ? colors.raised : colors.card}
        stroke={isSelected ? colors.accent : colors.outline}
        strokeWidth={isSelected ? 2.5 : 1.5}
      />
      <G transform="translate(11 26) scale(0.9)">
        <Path d={silhouette.figurePath} fill={isSelected ? colors.accent : colors.outline} />
        {isSelected && <QuestionMarkPath color={colors['on-accent']} />}
      </G>
      <Rect x={18} y={129} width={76} height={4} rx={2} fill={colors.outline} />
      {isSelected && <Rect x={18} y={129} width={34} height={4} rx={2} fill={colors.primary} />}
      {isSelected && <Circle cx={52} cy={131} r={5} fill={colors.primary} />}
    </G>
  );
}

/** Three clips of a photo library, with the middle one chosen and masked. */
export function ClipIllustration() {
  return (
    <View aria-hidden className="max-h-72 min-h-24 flex-1">
      <Svg width="100%" height="100%" viewBox="0 0 320 190" style={{ position: 'absolute' }}>
        <ClipCard transform="translate(72 102) rotate(-10) scale(0.86)" />
        <ClipCard transform="translate(248 102) rotate(10) scale(0.86)" />
        <ClipCard transform="translate(160 95) scale(1.08)" isSelected />
      </Svg>
    </View>
  );
}
