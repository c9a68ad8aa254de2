import { router, useNavigation } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InfoRow, type InfoRowProps } from '@/components/ui/info-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useIsTallScreen } from '@/components/ui/use-is-tall-screen';
import { useServices, useStores } from '@/stores/context';
import type { PickOutcome } from '@/stores/draft-store';

import { ClipIllustration } from './clip-illustration';

type PickError = Exclude<PickOutcome, 'picked' | 'cancelled'>;

const TIPS: InfoRowProps[] = [
  { icon: Timer, title: '5 seconds or longer', description: 'You’ll keep up to 25 seconds.' },
  { icon: ScanLine, title: 'One clear subject', description: 'In view and easy to spot.' },
  { icon: Sun, title: 'One steady shot', description: 'Good light and no cuts.' },
];

const ERROR_TEXTS: Record<PickError, { title: string; message: string }> = {
  too_short: {
    title: 'That video is too short',
    message: 'Choose one that’s at least 5 seconds long.',
  },
  too_large: {
    title: 'That video is too big',
    message: 'In this format it must be under 30 minutes and 2 GB. Shorten it in Photos first.',
  },
  resolution_too_high: {
    title: 'That video is too big',
    message: 'Whozit works with videos up to 8K. Choose a smaller one.',
  },
  unreadable: {
    title: 'We couldn’t open that video',
    message: 'If it’s in the cloud, check your connection and try again. Or choose another one.',
  },
  denied: {
    title: 'Whozit can’t open your photos',
    message: 'Allow photo access in Settings. Whozit only ever sees the video you choose.',
  },
};

export function PickVideoScreen() {
  const { media } = useServices();
  const { draft } = useStores();
  const navigation = useNavigation();
  const isTallScreen = useIsTallScreen();
  const hasDraft = useStore(draft, (state) => state.source !== null);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<PickError | null>(null);

  async function chooseVideo() {
    setError(null);
    setIsLoading(true);
    const outcome = await draft.getState().pickSource();
    setIsLoading(false);
    // The user may have left during a download from the cloud.
    if (!navigation.isFocused()) return;
    if (outcome === 'picked') {
      router.push('/create/trim');
    } else if (outcome !== 'cancelled') {
      media.playHaptic('error');
      setError(outcome);
    }
  }

  function continueDraft() {
    draft.getState().setProjectId(null);
    router.push('/create/trim');
  }

  const settingsAction = { label: 'Open Settings', onPress: () => void media.openSettings() };
  const footer = (
    <>
      {error && (
        <Banner
          tone="danger"
          {...ERROR_TEXTS[error]}
          action={error === 'denied' ? settingsAction : undefined}
        />
      )}
      {isLoading && (
        <Text variant="caption" tone="secondary" className="text-center">
          A video in the cloud takes a moment.
        </Text>
      )}
      <Button
        label={isLoading ? 'Getting your video…' : 'Choose a video'}
        icon={Images}
        busy={isLoading}
        onPress={chooseVideo}
      />
      {hasDraft && !isLoading && (
        <Button
          label="Continue with your last video"
          variant="link"
          size="compact"
          onPress={continueDraft}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="New video" />} footer={footer} contentClassName="gap-4">
      {isTallScreen && <ClipIllustration />}
      <Text role="heading" variant="heading">
        Pick a moment
      </Text>
      <Card className="gap-4 p-4">
        {TIPS.map((tip) => (
          <InfoRow key={tip.title} {...tip} />
        ))}
      </Card>
      <View className="px-4">
        <InfoRow
          icon={ShieldCheck}
          title="Your own video, adults only"
          description="Use videos you filmed or are allowed to use. Private people in them must agree, and only adults may be hidden."
        />
      </View>
    </Screen>
  );
}
