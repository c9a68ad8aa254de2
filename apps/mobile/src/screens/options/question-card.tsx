import type { MaskColor } from '@whozit/api-client';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Size } from '@/lib/frame-geometry';
import { colors, maskColors } from '@/theme/tokens';

const CARD_TILT = [{ rotate: '-2deg' }];

interface QuestionCardProps {
  question: string;
  maskColor: MaskColor;
  /** The size of the frame that the card lies on. */
  size: Size;
}

/** A miniature of the game's question card. */
export function QuestionCard({ question, maskColor, size }: QuestionCardProps) {
  const shortSide = Math.min(size.width, size.height);
  const fontSize = shortSide * (question.length > 30 ? 0.065 : 0.09);
  const badgeColor = maskColor === 'black' ? colors.accent : maskColors[maskColor];
  const badgeSize = shortSide * 0.14;
  return (
    // Social apps cover the bottom third of a tall video.
    <View
      className="absolute inset-0 items-center justify-end"
      style={{ paddingBottom: size.height * (size.height > size.width ? 0.35 : 0.08) }}
    >
      <View className="max-w-[84%] items-center" style={{ transform: CARD_TILT }}>
        <View
          className="z-10 items-center justify-center rounded-full border-2 border-primary"
          style={{
            width: badgeSize,
            height: badgeSize,
            marginBottom: -badgeSize / 2,
            backgroundColor: badgeColor,
          }}
        >
          <CardText text="?" fontSize={badgeSize * 0.6} />
        </View>
        <View
          className="max-w-full rounded-sm bg-primary"
          style={{ padding: badgeSize * 0.4, paddingTop: badgeSize * 0.6 }}
        >
          <CardText text={question || 'Your question'} fontSize={fontSize} />
        </View>
      </View>
    </View>
  );
}

function CardText({ text, fontSize }: { text: string; fontSize: number }) {
  return (
    <Text
      variant="title"
      tone="on-accent"
      allowFontScaling={false}
      numberOfLines={8}
      className="text-center"
      style={{ fontSize, lineHeight: fontSize * 1.24 }}
    >
      {text}
    </Text>
  );
}
