import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

const STEP_TITLES = ['Trim', 'Select target', 'Options'] as const;

/** The header of a create step, with the step's position in the flow. */
export function StepHeader({ title }: { title: (typeof STEP_TITLES)[number] }) {
  const stepNumber = STEP_TITLES.indexOf(title) + 1;
  return (
    <View>
      <ScreenHeader
        title={title}
        trailing={
          <Text
            variant="micro"
            tone="secondary"
            className="pr-3"
            aria-label={`Step ${stepNumber} of ${STEP_TITLES.length}`}
          >
            {stepNumber}/{STEP_TITLES.length}
          </Text>
        }
      />
      <View aria-hidden className="flex-row gap-1.5 px-screen pb-3">
        {STEP_TITLES.map((stepTitle, index) => (
          <View
            key={stepTitle}
            className={cx(
              'h-[3px] flex-1 rounded-full',
              index < stepNumber ? 'bg-accent' : 'bg-outline',
            )}
          />
        ))}
      </View>
    </View>
  );
}
