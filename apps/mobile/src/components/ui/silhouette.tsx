import Svg, { Path } from 'react-native-svg';

import { silhouette } from '@/theme/silhouette';
import { colors } from '@/theme/tokens';

interface SilhouetteProps {
  size: number;
  color?: string;
  questionColor?: string;
}

/** The brand mark: a solid figure with a question mark. */
export function Silhouette({
  size,
  color = colors.accent,
  questionColor = colors['on-accent'],
}: SilhouetteProps) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${silhouette.viewBoxSize} ${silhouette.viewBoxSize}`}
    >
      <Path d={silhouette.figurePath} fill={color} />
      <Path
        d={silhouette.questionPath}
        fill="none"
        stroke={questionColor}
        strokeWidth={silhouette.questionStrokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
