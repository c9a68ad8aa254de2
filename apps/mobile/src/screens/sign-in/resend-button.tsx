import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatTimecode } from '@/lib/time-format';

import { useSecondsUntil } from './use-seconds-until';

interface ResendButtonProps extends Pick<ButtonProps, 'busy' | 'disabled' | 'onPress'> {
  resendAtMs: number;
}

export function ResendButton({ resendAtMs, ...buttonProps }: ResendButtonProps) {
  const secondsLeft = useSecondsUntil(resendAtMs);
  return secondsLeft > 0 ? (
    <Text variant="callout" tone="secondary" className="py-3 text-center">
      You can send a new code in {formatTimecode(secondsLeft)}
    </Text>
  ) : (
    <Button label="Send a new code" variant="link" size="compact" {...buttonProps} />
  );
}
