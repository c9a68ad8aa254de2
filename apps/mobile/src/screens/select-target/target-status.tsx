import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { RadioCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/stores/context';
import { colors, type ColorName } from '@/theme/tokens';

import { useMaskPreview, type MaskPreviewStatus } from './use-mask-preview';

interface Hint {
  text: string;
  /** A hint without an icon shows a spinner. */
  icon?: LucideIcon;
  tone?: ColorName;
}

const HINTS: Record<MaskPreviewStatus | 'frame_failed', Hint> = {
  no_tap: { icon: Pointer, text: 'Tap the person or thing to hide' },
  no_consent: { icon: CircleCheck, text: 'Tap again to change, or confirm below' },
  no_allowance: { icon: CircleCheck, text: 'Marked. You’re all set' },
  offline: { icon: WifiOff, tone: 'warning', text: 'Marked. No preview while you’re offline' },
  loading: { text: 'Finding the outline…' },
  ready: { icon: CircleCheck, tone: 'success', text: 'This is what gets hidden' },
  empty: { icon: CircleAlert, tone: 'warning', text: 'Nothing found there. Try another spot' },
  failed: { icon: CircleAlert, tone: 'warning', text: 'No preview right now. You can still go on' },
  frame_failed: { icon: CircleAlert, tone: 'danger', text: 'That frame won’t load. Try another' },
};

const CANDIDATE_LABELS = ['Whole subject', 'Just this part'];

/** What to do next, or the choice between the whole subject and a part of it. */
export function TargetStatus({ hasFrameFailed }: { hasFrameFailed: boolean }) {
  const { candidates, candidateIndex, selectCandidate } = useStore(useStores().draft);
  const status = useMaskPreview();
  const { text, icon: Icon, tone = 'accent' } = HINTS[hasFrameFailed ? 'frame_failed' : status];
  useAnnouncement(text);

  if (status === 'ready' && candidates && candidates.length > 1) {
    return (
      <View role="radiogroup" aria-label="What to hide" className="flex-row gap-2">
        {CANDIDATE_LABELS.map((label, index) => (
          <RadioCard
            key={label}
            selected={index === candidateIndex}
            className="min-h-11 flex-1 items-center justify-center px-2"
            onPress={() => selectCandidate(index)}
          >
            <Text variant="label" tone={index === candidateIndex ? 'accent' : 'secondary'}>
              {label}
            </Text>
          </RadioCard>
        ))}
      </View>
    );
  }
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      {Icon ? <Icon size={18} color={colors[tone]} /> : <ActivityIndicator color={colors[tone]} />}
      <Text variant="label" className="shrink">
        {text}
      </Text>
    </View>
  );
}
