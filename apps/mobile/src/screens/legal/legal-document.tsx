import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { navigateBackOrTo } from '@/navigation/navigate-back';
import { useEntryRoute } from '@/navigation/use-entry-route';

interface LegalDocumentProps {
  title: string;
  /** Paragraphs by their headings, in display order. */
  sections: Record<string, string>;
}

export function LegalDocument({ title, sections }: LegalDocumentProps) {
  const entryRoute = useEntryRoute();
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigateBackOrTo(entryRoute)} />}
      contentClassName="gap-5"
    >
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
