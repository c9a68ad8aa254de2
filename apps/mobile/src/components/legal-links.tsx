import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from './ui/button';

export function LegalLinks() {
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        label="Terms of Use"
        variant="link"
        size="compact"
        onPress={() => router.push('/terms')}
      />
      <Button
        label="Privacy Policy"
        variant="link"
        size="compact"
        onPress={() => router.push('/privacy')}
      />
    </View>
  );
}
