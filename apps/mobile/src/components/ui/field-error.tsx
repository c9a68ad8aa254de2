import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
