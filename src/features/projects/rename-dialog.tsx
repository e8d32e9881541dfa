import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { WRITE_FAILURE_HINT } from './write-failure-hint';
import { projectSchema, type Project } from '../../protocol/project-schema';
import { useProjectRepository } from '../../session/use-project-repository';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/text-field';
import { useAsyncAction } from '../../ui/use-async-action';

const resolver = zodResolver(projectSchema.pick({ name: true }));

type RenameDialogProps = { project: Project; onClose: () => void };

export function RenameDialog({ project, onClose }: RenameDialogProps): ReactElement {
  const repository = useProjectRepository();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { name: project.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const { runAction: submitForm, isRunning } = useAsyncAction(
    handleSubmit(async (changes) => {
      await repository.updateProject(project, changes);
      onClose();
    }),
    () => setError('name', { message: `The name could not be saved. ${WRITE_FAILURE_HINT}` }),
  );

  return (
    <Dialog
      title="Rename deck"
      confirmLabel="Save"
      isBusy={isRunning}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        error={fieldState.error?.message}
      />
    </Dialog>
  );
}
