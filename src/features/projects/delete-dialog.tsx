import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import type { Project } from '../../protocol/project-schema';
import { useProjectRepository } from '../../session/use-project-repository';
import { Dialog } from '../../ui/dialog';
import { useAsyncAction } from '../../ui/use-async-action';
import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

type DeleteDialogProps = { project: Project; onClose: () => void };

export function DeleteDialog({ project, onClose }: DeleteDialogProps): ReactElement {
  const repository = useProjectRepository();
  const { runAction: deleteProject, isRunning } = useAsyncAction(
    () => repository.deleteProject(project.id).finally(onClose),
    () => toast.error('Couldn’t delete the deck', { description: WRITE_FAILURE_HINT }),
  );
  const scope = project.ownerId === null ? 'this device' : 'all your devices';
  return (
    <Dialog
      title="Delete this deck?"
      message={`“${project.name}” will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete"
      confirmVariant="destructive"
      isBusy={isRunning}
      onConfirm={deleteProject}
      onCancel={onClose}
    />
  );
}
