import type { Ref } from 'react';
import { Pressable, ScrollView, View, type TextInput } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getQuestionLength, MAX_QUESTION_LENGTH, validateQuestion } from '@/lib/question';

import type { OptionProps } from './option-props';

const SUGGESTIONS = [
  'Who is this?',
  'Guess who’s dancing',
  'What’s hiding here?',
  'Whose walk is this?',
];

const ERROR_MESSAGES = {
  empty: 'Add a question, or pick one below.',
  too_long: `Keep it to ${MAX_QUESTION_LENGTH} characters.`,
};

interface QuestionFieldProps extends OptionProps {
  /** An empty question is an error only once the user has pressed Create. */
  isRequired: boolean;
  inputRef: Ref<TextInput>;
}

export function QuestionField({ options, onChange, isRequired, inputRef }: QuestionFieldProps) {
  const error = validateQuestion(options.question);
  return (
    <View className="gap-1">
      <TextField
        ref={inputRef}
        label="Question"
        placeholder="What should people guess?"
        returnKeyType="done"
        value={options.question}
        counter={`${getQuestionLength(options.question)}/${MAX_QUESTION_LENGTH}`}
        error={error && (isRequired || error !== 'empty') ? ERROR_MESSAGES[error] : undefined}
        onChangeText={(question) => onChange({ question })}
      />
      {error === 'empty' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-screen -mb-1.5 grow-0"
          contentContainerClassName="gap-2 px-screen"
        >
          {SUGGESTIONS.map((question) => (
            <Pressable
              key={question}
              role="button"
              className="min-h-11 justify-center active:opacity-70"
              onPress={() => onChange({ question })}
            >
              <View className="rounded-full bg-raised px-3 py-1.5">
                <Text variant="caption">{question}</Text>
              </View>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
