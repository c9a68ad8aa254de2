import type { Project } from '@whozit/api-client';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getProjectTitle } from '@/lib/project-labels';

import { DeleteProjectDialog } from './delete-project-dialog';

/** The header of a finished, failed or expired project, with Delete. */
export function ProjectHeader({ project }: { project: Project }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScreenHeader
        title={getProjectTitle(project)}
        trailing={<IconButton icon={Trash2} label="Delete" onPress={() => setIsConfirming(true)} />}
      />
      <DeleteProjectDialog
        projectId={project.id}
        variant="delete"
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
