import type { AuthProvider } from '@whozit/api-client';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Silhouette } from '@/components/ui/silhouette';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useStores } from '@/stores/context';

const PROVIDER_LABELS: Record<AuthProvider, string> = {
  email: 'an emailed code',
  apple: 'Apple',
  google: 'Google',
};

export function ProfileSummary() {
  const { account, hasLoadError, refreshAccount } = useStore(useStores().account);
  if (!account) {
    return hasLoadError ? (
      <Banner
        tone="danger"
        message="We couldn’t load your account."
        action={{ label: 'Try again', onPress: refreshAccount }}
      />
    ) : (
      <Skeleton className="h-14 rounded-lg" />
    );
  }

  const { email, authProviders } = account.user;
  return (
    <View accessible className="flex-row items-center gap-3 pb-1">
      <View className="size-14 items-center justify-end overflow-hidden rounded-full bg-raised">
        <View className="-mb-1">
          <Silhouette size={50} />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="headline" numberOfLines={1} ellipsizeMode="middle">
          {email ?? 'Email not shared'}
        </Text>
        <Text variant="caption" tone="secondary">
          Signs in with {authProviders.map((provider) => PROVIDER_LABELS[provider]).join(' or ')}
        </Text>
      </View>
    </View>
  );
}
