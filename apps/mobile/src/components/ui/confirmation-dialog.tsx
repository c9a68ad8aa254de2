import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

interface ConfirmationDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content below the message, such as an error banner. */
  children?: ReactNode;
}

export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={() => !busy && onCancel()}
    >
      <ScrollView
        className="bg-black/70"
        contentContainerClassName="grow items-center justify-center p-screen"
        bounces={false}
      >
        <Card aria-modal className="w-full max-w-[340px] gap-4 p-5">
          <View className="gap-1.5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="callout" tone="secondary">
              {message}
            </Text>
          </View>
          {children}
          <View className="gap-2 pt-1">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'accent'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" disabled={busy} onPress={onCancel} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}
