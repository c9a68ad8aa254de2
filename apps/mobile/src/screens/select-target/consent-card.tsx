import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Handshake from 'lucide-react-native/icons/handshake';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRow, type InfoRowProps } from '@/components/ui/info-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { CONSENT_STATEMENT } from '@/lib/consent';
import { useStores } from '@/stores/context';

const RULES: InfoRowProps[] = [
  {
    icon: Clapperboard,
    title: 'You have the rights',
    description: 'You filmed this video, or its owner allows you to use it.',
  },
  {
    icon: Handshake,
    title: 'People in it have agreed',
    description: 'Ask every private person who appears, not only the one you hide.',
  },
  {
    icon: BadgeCheck,
    title: 'Only adults are hidden',
    description: 'A person you hide must be 18 or over. Pets and objects are fine.',
  },
];

export function ConsentCard() {
  const { tap, hasConsent, setConsent } = useStore(useStores().draft);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <Card className="flex-row items-center pl-3.5">
      <Checkbox
        label={CONSENT_STATEMENT}
        checked={hasConsent}
        disabled={!tap}
        onChange={setConsent}
        className="flex-1 py-2.5"
      />
      <IconButton
        icon={Info}
        iconSize={20}
        tone="secondary"
        label="About these rules"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title="Three rules" onClose={closeSheet}>
        {RULES.map((rule) => (
          <InfoRow key={rule.title} {...rule} />
        ))}
        <Text variant="caption" tone="secondary">
          Nothing leaves your phone until you tick the box. With a plan, this one frame is then sent
          to preview the mask, and isn’t stored. We record when you agreed, and ask again if you
          change the video, the trim or the tap.
        </Text>
        <Button label="Got it" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </Card>
  );
}
