import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';

import { choiceDialogStore, type Choice } from './show-choice-dialog';

function ChoiceRow({
  label,
  detail,
  onPress,
}: Omit<Choice<string>, 'value'> & { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="items-center border-t border-outline p-3 active:bg-outline"
    >
      <Text tone="accent" className="text-center">
        {label}
      </Text>
      {detail && (
        <Text variant="caption" tone="secondary" className="text-center">
          {detail}
        </Text>
      )}
    </Pressable>
  );
}

/** Displays the dialog that `showChoiceDialog` opened. */
export function ChoiceDialogHost() {
  const { dialog } = useStore(choiceDialogStore);
  if (!dialog) return null;
  return (
    <Modal transparent onRequestClose={() => dialog.close(null)}>
      <ScrollView
        className="bg-black/60"
        contentContainerClassName="grow items-center justify-center py-4"
      >
        <View className="w-[290px] overflow-hidden rounded-md bg-raised">
          <Text variant="headline" className="p-4 text-center">
            {dialog.title}
          </Text>
          {dialog.choices.map(({ value, label, detail }, index) => (
            <ChoiceRow
              key={value}
              label={label}
              detail={detail}
              onPress={() => dialog.close(index)}
            />
          ))}
          <ChoiceRow label="Cancel" onPress={() => dialog.close(null)} />
        </View>
      </ScrollView>
    </Modal>
  );
}
