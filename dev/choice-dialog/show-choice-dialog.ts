import { createStore } from 'zustand';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface OpenDialog {
  title: string;
  choices: Choice<string>[];
  close: (choiceIndex: number | null) => void;
}

export const choiceDialogStore = createStore<{ dialog: OpenDialog | null }>()(() => ({
  dialog: null,
}));

/** Stands in for a system dialog. Resolves to null when the user cancels. */
export function showChoiceDialog<Value extends string>(
  title: string,
  choices: Choice<Value>[],
): Promise<Value | null> {
  return new Promise((resolve) => {
    function close(choiceIndex: number | null): void {
      choiceDialogStore.setState({ dialog: null });
      resolve(choiceIndex === null ? null : (choices[choiceIndex]?.value ?? null));
    }
    choiceDialogStore.setState({ dialog: { title, choices, close } });
  });
}

export type ShowChoiceDialog = typeof showChoiceDialog;
