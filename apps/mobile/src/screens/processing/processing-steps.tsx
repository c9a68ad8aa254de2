import type { Project, ProjectStatus } from '@whozit/api-client';
import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { colors } from '@/theme/tokens';

const STEPS: { status: ProjectStatus; label: string; description: string }[] = [
  { status: 'uploading', label: 'Upload', description: 'Sending your clip privately' },
  { status: 'queued', label: 'Queued', description: 'Waiting for its turn' },
  { status: 'tracking', label: 'Tracking', description: 'Following your subject' },
  { status: 'rendering', label: 'Rendering', description: 'Painting the mask' },
];

type StepState = 'done' | 'active' | 'paused' | 'waiting';

function StepIcon({ state }: { state: StepState }) {
  return (
    <View
      className={cx(
        'size-6 items-center justify-center rounded-full',
        state === 'done' && 'bg-success',
        state === 'paused' && 'bg-warning',
        state === 'waiting' && 'border-2 border-outline',
      )}
    >
      {state === 'done' && <Check size={15} strokeWidth={3.5} color={colors.page} />}
      {state === 'paused' && <Pause size={13} color={colors.page} fill={colors.page} />}
      {state === 'active' && <ActivityIndicator color={colors.accent} />}
    </View>
  );
}

export function ProcessingSteps({ project, isPaused }: { project: Project; isPaused: boolean }) {
  // A draft has no step of its own: its upload is about to begin.
  const activeIndex = Math.max(
    STEPS.findIndex(({ status }) => status === project.status),
    0,
  );
  const fraction =
    activeIndex === 0 ? project.confirmedBytes / project.sourceSizeBytes : project.progress;
  useAnnouncement(STEPS[activeIndex]?.description);

  return (
    <Card className="gap-3.5 p-4">
      {STEPS.map(({ status, label, description }, index) => {
        if (index !== activeIndex) {
          const state = index < activeIndex ? 'done' : 'waiting';
          return (
            <View
              key={status}
              accessible
              aria-label={`${label}, ${state}`}
              className="flex-row items-center gap-3"
            >
              <StepIcon state={state} />
              <Text variant="label" tone="secondary">
                {label}
              </Text>
            </View>
          );
        }
        const hasProgress = status !== 'queued';
        return (
          <View key={status} className="flex-row gap-3">
            <StepIcon state={isPaused ? 'paused' : 'active'} />
            <View className="flex-1">
              <View className="flex-row justify-between">
                <Text variant="headline">{label}</Text>
                {hasProgress && (
                  <Text
                    variant="headline"
                    tone={isPaused ? 'warning' : 'accent'}
                    style={{ fontVariant: ['tabular-nums'] }}
                  >
                    {Math.floor(fraction * 100)}%
                  </Text>
                )}
              </View>
              <Text variant="caption" tone="secondary">
                {description}
              </Text>
              {hasProgress && (
                <ProgressBar
                  label={label}
                  fraction={fraction}
                  tone={isPaused ? 'warning' : 'accent'}
                  className="mt-2"
                />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
