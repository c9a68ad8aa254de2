import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors } from '@/theme/tokens';

const BENEFITS = [
  'Masked clips and guessing games',
  'Three shapes, no watermark',
  'Only finished videos count',
];

export function PaywallBenefits() {
  return (
    <View className="gap-2 self-center">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Check size={16} strokeWidth={3} color={colors.accent} />
          <Text variant="callout" className="shrink">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
