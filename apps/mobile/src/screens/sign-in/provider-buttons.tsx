import { useState } from 'react';
import { View } from 'react-native';

import { Banner, type BannerProps } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { IdentityProviderName } from '@/services/identity/identity';
import { useStores } from '@/stores/context';

import { AppleLogo, GoogleLogo } from './provider-logos';

const PROVIDERS = [
  { provider: 'apple', name: 'Apple', logo: AppleLogo },
  { provider: 'google', name: 'Google', logo: GoogleLogo },
] as const;

export function ProviderButtons({ disabled }: { disabled: boolean }) {
  const { session } = useStores();
  const [activeProvider, setActiveProvider] = useState<IdentityProviderName | null>(null);
  const [notice, setNotice] = useState<BannerProps | null>(null);

  async function signIn(provider: IdentityProviderName, name: string) {
    setNotice(null);
    setActiveProvider(provider);
    try {
      const isSignedIn = await session.getState().signInWithProvider(provider);
      if (!isSignedIn)
        setNotice({ tone: 'secondary', message: `Sign-in with ${name} was cancelled.` });
    } catch {
      setNotice({
        tone: 'danger',
        message: `We couldn’t sign you in with ${name}. Try again, or use your email.`,
      });
    } finally {
      setActiveProvider(null);
    }
  }

  return (
    <View className="gap-3">
      {notice && <Banner {...notice} />}
      {PROVIDERS.map(({ provider, name, logo }) => (
        <Button
          key={provider}
          label={`Continue with ${name}`}
          variant="white"
          icon={logo}
          busy={activeProvider === provider}
          disabled={disabled || activeProvider !== null}
          onPress={() => signIn(provider, name)}
        />
      ))}
    </View>
  );
}
