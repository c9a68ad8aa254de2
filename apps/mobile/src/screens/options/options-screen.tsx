import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type TextInput } from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);
  const questionInputRef = useRef<TextInput>(null);
  const questionBottomRef = useRef(0);
  const [isQuestionRequired, setIsQuestionRequired] = useState(false);

  function validateOptions(): boolean {
    if (!isGame || !validateQuestion(options.question)) return true;
    setIsQuestionRequired(true);
    questionInputRef.current?.focus();
    return false;
  }

  // The keyboard shrinks the scroll view, which can hide the field that opened it.
  function revealFocusedQuestion({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!questionInputRef.current?.isFocused()) return;
    scrollRef.current?.scrollTo({ y: Math.max(questionBottomRef.current - layout.height + 8, 0) });
  }

  function measureQuestion({ nativeEvent: { layout } }: LayoutChangeEvent) {
    questionBottomRef.current = layout.y + layout.height;
  }

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={<StepHeader title="Options" />}
      footer={<CreateFooter draft={draft} validateOptions={validateOptions} />}
    >
      <ScrollView
        ref={scrollRef}
        className="border-b border-outline/60"
        contentContainerClassName="gap-4 px-screen pb-4 pt-1"
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedQuestion}
      >
        <OutputPreview draft={draft} />
        <ModePicker options={options} onChange={onChange} />
        {isGame && (
          <View onLayout={measureQuestion}>
            <QuestionField
              options={options}
              onChange={onChange}
              isRequired={isQuestionRequired}
              inputRef={questionInputRef}
            />
          </View>
        )}
        <ShapePicker options={options} onChange={onChange} />
        <MaskColorPicker options={options} onChange={onChange} />
        {isGame && <GameSettings options={options} onChange={onChange} />}
      </ScrollView>
    </Screen>
  );
}
