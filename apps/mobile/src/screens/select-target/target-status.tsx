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
  detail?: string;
  /** A hint without an icon shows a spinner. */
  icon?: LucideIcon;
  tone?: ColorName;
}

const HINTS: Record<MaskPreviewStatus | 'frame_failed', Hint> = {
  no_tap: {
    icon: Pointer,
    text: 'Tap the person or thing to hide',
    detail: 'Slide for another frame. Pinch to zoom.',
  },
  no_consent: {
    icon: CircleCheck,
    text: 'Now tick the box below',
    detail: 'Not quite right? Tap again.',
  },
  no_allowance: {
    icon: CircleCheck,
    text: 'Your subject is marked',
    detail: 'The mask follows it in every frame.',
  },
  offline: {
    icon: WifiOff,
    tone: 'warning',
    text: 'Your subject is marked',
    detail: 'No mask preview while you’re offline.',
  },
  loading: { text: 'Finding the outline…' },
  ready: { icon: CircleCheck, tone: 'success', text: 'This is what gets hidden' },
  empty: {
    icon: CircleAlert,
    tone: 'warning',
    text: 'Nothing found there',
    detail: 'Tap the middle of your subject.',
  },
  failed: {
    icon: CircleAlert,
    tone: 'warning',
    text: 'No mask preview right now',
    detail: 'You can still continue.',
  },
  frame_failed: {
    icon: CircleAlert,
    tone: 'danger',
    text: 'That frame won’t load',
    detail: 'Slide to another one.',
  },
};

const CANDIDATE_LABELS = ['Whole subject', 'Just this part'];

/** What to do next, or the choice between the whole subject and a part of it. */
export function TargetStatus({ hasFrameFailed }: { hasFrameFailed: boolean }) {
  const { candidates, candidateIndex, selectCandidate } = useStore(useStores().draft);
  const status = useMaskPreview();
  const {
    text,
    detail,
    icon: Icon,
    tone = 'accent',
  } = HINTS[hasFrameFailed ? 'frame_failed' : status];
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
    <View className="min-h-11 items-center justify-center">
      <View className="flex-row items-center gap-2">
        {Icon ? (
          <Icon size={18} color={colors[tone]} />
        ) : (
          <ActivityIndicator color={colors[tone]} />
        )}
        <Text variant="label" className="shrink">
          {text}
        </Text>
      </View>
      {detail && (
        <Text variant="caption" tone="secondary" className="text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}
