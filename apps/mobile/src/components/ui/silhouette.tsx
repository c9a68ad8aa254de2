import Svg, { Path } from 'react-native-svg';

import { silhouette } from '@/theme/silhouette';
import { colors } from '@/theme/tokens';

interface SilhouetteProps {
  size: number;
  color?: string;
  questionColor?: string;
}

/** The mark's question mark, in the coordinates of `silhouette.figurePath`. */
export function QuestionMarkPath({ color }: { color: string }) {
  return (
    <Path
      d={silhouette.questionPath}
      fill="none"
      stroke={color}
      strokeWidth={silhouette.questionStrokeWidth}
      strokeLinecap="round"
    />
  );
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
      <QuestionMarkPath color={questionColor} />
    </Svg>
  );
}
