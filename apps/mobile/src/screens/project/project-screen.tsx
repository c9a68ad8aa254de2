import { isApiError } from '@whozit/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Skeleton } from '@/components/ui/skeleton';
import { isInProgress } from '@/lib/project-status';
import { FailureScreen } from '@/screens/processing/failure-screen';
import { ProcessingScreen } from '@/screens/processing/processing-screen';
import { ExpiredScreen } from '@/screens/result/expired-screen';
import { ResultScreen } from '@/screens/result/result-screen';
import { useStores } from '@/stores/context';

/** Shows Processing or Result, whichever the project's status calls for. */
export function ProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { projects } = useStores();
  const project = useStore(projects, (state) => state.projects.find((row) => row.id === id));

  // The project may have been deleted or have expired since the list was fetched.
  useEffect(() => {
    if (projects.getState().projects.some((row) => row.id === id)) {
      projects
        .getState()
        .refreshProject(id)
        .catch(() => undefined);
    }
  }, [projects, id]);

  if (!project) return <UnlistedProjectScreen projectId={id} />;
  if (isInProgress(project.status)) return <ProcessingScreen project={project} />;
  if (project.status === 'ready' && project.result) {
    return <ResultScreen project={project} result={project.result} />;
  }
  if (project.status === 'failed') return <FailureScreen project={project} />;
  return <ExpiredScreen project={project} />;
}

/** Fetches a project that is not in the list, as when a link opens it. */
function UnlistedProjectScreen({ projectId }: { projectId: string }) {
  const { projects } = useStores();
  const [status, setStatus] = useState<'loading' | 'not_found' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    projects
      .getState()
      .refreshProject(projectId)
      .catch((error) => setStatus(isApiError(error, 'not_found') ? 'not_found' : 'failed'));
  }, [projects, projectId, status]);

  return (
    <Screen header={<ScreenHeader />}>
      {status === 'loading' && <Skeleton className="flex-1 rounded-lg" />}
      {status === 'not_found' && (
        <ScreenMessage
          icon={VideoOff}
          tone="secondary"
          title="This video is gone"
          message="It was deleted, or it belongs to another account."
        >
          <Button label="Back to my videos" onPress={() => router.dismissTo('/')} />
        </ScreenMessage>
      )}
      {status === 'failed' && (
        <ScreenMessage
          icon={CloudOff}
          tone="warning"
          title="We couldn’t load this video"
          message="Check your connection and try again."
        >
          <Button label="Retry" onPress={() => setStatus('loading')} />
        </ScreenMessage>
      )}
    </Screen>
  );
}
