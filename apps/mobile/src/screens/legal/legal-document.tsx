import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

interface LegalDocumentProps {
  title: string;
  /** Paragraphs by their headings, in display order. */
  sections: Record<string, string>;
}

export function LegalDocument({ title, sections }: LegalDocumentProps) {
  return (
    <Screen header={<ScreenHeader title={title} />} contentClassName="gap-5">
      {Object.entries(sections).map(([heading, paragraph]) => (
        <View key={heading} className="gap-1">
          <Text role="heading" variant="headline">
            {heading}
          </Text>
          <Text variant="callout" tone="secondary">
            {paragraph}
          </Text>
        </View>
      ))}
    </Screen>
  );
}
