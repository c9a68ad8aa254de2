import type { Project } from '@whozit/api-client';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { ProjectHeader } from '@/components/project/project-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';

export function ExpiredScreen({ project }: { project: Project }) {
  const removal = project.result ? ` on ${format(project.result.expiresAt, 'MMM d, yyyy')}` : '';
  return (
    <Screen
      header={<ProjectHeader project={project} />}
      footer={<Button label="New video" onPress={() => router.replace('/create/pick')} />}
    >
      <ScreenMessage
        icon={Hourglass}
        tone="secondary"
        title="Expired"
        message={`Videos are kept for 30 days, and this one was removed${removal}. A copy you saved to Photos is still there.`}
      />
    </Screen>
  );
}
