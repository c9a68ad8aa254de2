import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { StepHeader } from '@/components/create/step-header';
import { Screen } from '@/components/ui/screen';
import { validateQuestion } from '@/lib/question';
import { useStores } from '@/stores/context';
import { isDraftComplete, type CompleteDraft } from '@/stores/draft-store';

import { CreateFooter } from './create-footer';
import { GameSettings } from './game-settings';
import { MaskColorPicker } from './mask-color-picker';
import { ModePicker } from './mode-picker';
import type { OptionProps } from './option-props';
import { OutputPreview } from './output-preview';
import { QuestionField } from './question-field';
import { ShapePicker } from './shape-picker';

export function OptionsScreen() {
  const draft = useStore(useStores().draft);
  if (!isDraftComplete(draft)) return <Redirect href="/create/target" />;
  return <OptionsForm draft={draft} onChange={draft.updateOptions} />;
}

function OptionsForm({
  draft,
  onChange,
}: { draft: CompleteDraft } & Pick<OptionProps, 'onChange'>) {
  const { options } = draft;
  const isGame = options.mode === 'game';
  const questionInputRef = useRef<TextInput>(null);
  const [isQuestionRequired, setIsQuestionRequired] = useState(false);

  function validateOptions(): boolean {
    if (!isGame || !validateQuestion(options.question)) return true;
    setIsQuestionRequired(true);
    questionInputRef.current?.focus();
    return false;
  }

  return (
    <Screen
      header={<StepHeader title="Options" />}
      footer={<CreateFooter draft={draft} validateOptions={validateOptions} />}
      contentClassName="gap-3"
    >
      <OutputPreview draft={draft} />
      <ModePicker options={options} onChange={onChange} />
      {isGame && (
        <QuestionField
          options={options}
          onChange={onChange}
          isRequired={isQuestionRequired}
          inputRef={questionInputRef}
        />
      )}
      <ShapePicker options={options} onChange={onChange} />
      <MaskColorPicker options={options} onChange={onChange} />
      {isGame && <GameSettings options={options} onChange={onChange} />}
    </Screen>
  );
}
