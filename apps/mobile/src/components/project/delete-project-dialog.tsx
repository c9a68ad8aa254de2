import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { navigateBack } from '@/navigation/navigate-back';
import { useStores } from '@/stores/context';

const TEXTS = {
  delete: {
    title: 'Delete this video?',
    message: 'It’s removed from Whozit right away. A copy you saved to Photos stays there.',
    confirmLabel: 'Delete video',
    cancelLabel: 'Keep it',
    successMessage: 'Video deleted',
  },
  cancel: {
    title: 'Stop making this video?',
    message: 'Your upload is deleted and no allowance is used.',
    confirmLabel: 'Stop and delete',
    cancelLabel: 'Keep going',
    successMessage: 'Stopped. No allowance used',
  },
};

interface DeleteProjectDialogProps {
  projectId: string;
  /** Deleting a project in progress cancels it. */
  variant: keyof typeof TEXTS;
  visible: boolean;
  onClose: () => void;
}

/** Confirms, deletes the project on the server and the phone, and leaves its screen. */
export function DeleteProjectDialog({
  projectId,
  variant,
  visible,
  onClose,
}: DeleteProjectDialogProps) {
  const { projects, toast } = useStores();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const { successMessage, ...texts } = TEXTS[variant];

  async function deleteProject() {
    setStatus('deleting');
    try {
      await projects.getState().deleteProject(projectId);
      toast.getState().showToast(successMessage);
      navigateBack();
    } catch {
      setStatus('failed');
    }
  }

  function closeDialog() {
    setStatus('idle');
    onClose();
  }

  return (
    <ConfirmationDialog
      {...texts}
      destructive
      visible={visible}
      busy={status === 'deleting'}
      onConfirm={deleteProject}
      onCancel={closeDialog}
    >
      {status === 'failed' && (
        <Banner tone="danger" message="That didn’t work. Check your connection and try again." />
      )}
    </ConfirmationDialog>
  );
}
