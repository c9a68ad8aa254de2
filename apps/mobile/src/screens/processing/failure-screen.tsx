import type { Project } from '@whozit/api-client';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { ProjectHeader } from '@/components/project/project-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/info-row';
import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/stores/context';

import { CREATE_ROUTES, FAILURE_DESCRIPTIONS } from './failure-descriptions';
import { NoChargeChip } from './no-charge-chip';

export function FailureScreen({ project }: { project: Project }) {
  const { draft } = useStores();
  const { icon, title, reason, advice, retryRoute } =
    FAILURE_DESCRIPTIONS[project.failureCode ?? 'internal'];
  useAnnouncement(title);

  /** Reopens the draft with the earlier steps beneath it, so that Back still walks through them. */
  function retryProject() {
    const { projectId, setProjectId } = draft.getState();
    const hasDraft = projectId === project.id;
    if (hasDraft) setProjectId(null);
    const stepCount = hasDraft ? CREATE_ROUTES.indexOf(retryRoute) + 1 : 1;
    router.dismissTo('/');
    CREATE_ROUTES.slice(0, stepCount).forEach((route) => router.push(route));
  }

  return (
    <Screen
      header={<ProjectHeader project={project} />}
      footer={<Button label="Try again" onPress={retryProject} />}
    >
      <ScreenMessage icon={icon} tone="danger" title={title} message={reason}>
        <NoChargeChip />
      </ScreenMessage>
      <Card className="p-4">
        <InfoRow icon={Lightbulb} title="What to try" description={advice} />
      </Card>
    </Screen>
  );
}
