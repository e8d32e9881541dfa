import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from './dialog';
import { TextField, type TextInputHandle } from './text-field';
import { useAsyncAction } from './use-async-action';
import { WRITE_FAILURE_HINT } from './write-failure-hint';

type NameDialogProps = {
  title: string;
  initialName: string;
  nameSchema: z.ZodString;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Edits one name, and stays open when `onSave` rejects. */
export function NameDialog({
  title,
  initialName,
  nameSchema,
  onSave,
  onClose,
}: NameDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const inputRef = useRef<TextInputHandle>(null);

  const { runAction: submitForm, isRunning } = useAsyncAction(
    handleSubmit(async ({ name }) => {
      await onSave(name);
      onClose();
    }),
    () => setError('name', { message: `Couldn’t save the name. ${WRITE_FAILURE_HINT}` }),
  );

  return (
    <Dialog
      title={title}
      confirmLabel="Save"
      isBusy={isRunning}
      onConfirm={submitForm}
      onCancel={onClose}
      // On iOS, only focus() selects the current name; autoFocus would append the typed text to it.
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label="Name"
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
