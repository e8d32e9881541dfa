import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FormModal } from './form-modal';
import { createFormSchema, getFormValues, type PlanDetailsFormValues } from './plan-details-form';
import type { Units } from '../../engine/units/units';
import { useProject, useProjectActions } from '../../project/project-context';
import type { PlanDetails } from '../../protocol/plan-details-schema';
import { DialogOverlay, DISCARD_DIALOG_PROPS } from '../../ui/dialog';
import { LengthField } from '../../ui/length-field';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';

type FormControl = Control<PlanDetailsFormValues, unknown, PlanDetails>;

const TEXT_FIELDS = [
  { name: 'client', label: 'Client', placeholder: 'Who the deck is for' },
  { name: 'address', label: 'Address', placeholder: 'Where it will be built' },
  { name: 'author', label: 'Drawn by', placeholder: 'Your name or company' },
] as const;

const LOT_FIELDS = [
  { name: 'lot.widthMm', label: 'Lot width' },
  { name: 'lot.depthMm', label: 'Lot depth' },
  { name: 'lot.leftSetbackMm', label: 'Deck to left line' },
  { name: 'lot.rearSetbackMm', label: 'Deck to rear line' },
] as const;

function LotFields({ control, units }: { control: FormControl; units: Units }): ReactElement {
  return (
    <>
      <View style={styles.lotFields}>
        {LOT_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <LengthField
                ref={field.ref}
                label={label}
                units={units}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                style={styles.lotField}
              />
            )}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        Stand in the back yard and face the house: the left line is on your left, and the rear line
        is behind you.
      </Text>
    </>
  );
}

export function PlanDetailsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { design, units, planDetails } = useProject();
  const { updateMetadata } = useProjectActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: getFormValues(planDetails, units),
    resolver: zodResolver(createFormSchema(design, units)),
  });
  const { isDirty } = useFormState({ control });
  const hasLot = useWatch({ control, name: 'hasLot' });

  const saveDetails = handleSubmit((details) => {
    updateMetadata({ planDetails: details });
    onClose();
  });

  /** Android's back button also calls this while the confirmation is visible, and then closes it. */
  function cancelEditing(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  const discardDialog = (
    <DialogOverlay
      {...DISCARD_DIALOG_PROPS}
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  );

  return (
    <FormModal
      title="Plan details"
      onSave={saveDetails}
      onCancel={cancelEditing}
      dialog={isConfirmingDiscard ? discardDialog : null}
    >
      <Text color="textMuted">These optional details appear on every sheet.</Text>
      {TEXT_FIELDS.map(({ name, ...labels }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              {...labels}
              ref={field.ref}
              autoCapitalize="words"
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <SwitchRow
        label="Site plan"
        hint="Most permit offices ask for one"
        value={hasLot}
        onChange={(value) => setValue('hasLot', value, { shouldDirty: true })}
      />
      {hasLot && <LotFields control={control} units={units} />}
    </FormModal>
  );
}

const styles = StyleSheet.create({
  lotFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  lotField: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
