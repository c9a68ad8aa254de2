import { View } from 'react-native';

import { Silhouette } from './ui/silhouette';
import { Text } from './ui/text';

export function Wordmark() {
  return (
    <View accessible role="heading" aria-label="Whozit" className="flex-row items-center gap-2">
      <Silhouette size={32} />
      <Text variant="heading" maxFontSizeMultiplier={1}>
        Whozit
      </Text>
    </View>
  );
}
