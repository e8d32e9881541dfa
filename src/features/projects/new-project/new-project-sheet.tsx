import { useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { toast } from 'sonner-native';

import { ShapePicker } from './shape-picker';
import { useNewProjectForm } from './use-new-project-form';
import { isRegularShape } from '../../../engine/design/templates';
import { createDesign } from '../../../engine/sizing/create-design';
import { AttachmentField } from '../../../project/attachment-field';
import { openProject } from '../../../project/project-tabs';
import { useDefaultUnits } from '../../../session/use-default-units';
import { useProjectRepository } from '../../../session/use-project-repository';
import { Button } from '../../../ui/button';
import { Dialog, DISCARD_DIALOG_PROPS } from '../../../ui/dialog';
import { SegmentedField } from '../../../ui/field';
import { LengthField } from '../../../ui/length-field';
import { MAX_SHEET_WIDTH, Sheet, SheetBody } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { UNIT_OPTIONS } from '../../../ui/unit-options';
import { useAsyncAction } from '../../../ui/use-async-action';
import { WRITE_FAILURE_HINT } from '../../../ui/write-failure-hint';

/** The height of the form when the sheet has its maximum width. */
const WIDE_SHEET_HEIGHT = 680;

export function NewProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const repository = useProjectRepository();
  const { form, selectShape, selectUnits } = useNewProjectForm(useDefaultUnits());
  const { control } = form;
  const [shape, attachment, units] = useWatch({ control, name: ['shape', 'attachment', 'units'] });
  const { dirtyFields } = useFormState({ control });
  const hasTypedText = dirtyFields.name || dirtyFields.width || dirtyFields.depth;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const createProject = form.handleSubmit(async ({ name, template }) => {
    const project = await repository.createProject({
      name,
      units,
      design: createDesign({ ...template, units }),
    });
    onClose();
    openProject(project.id);
  });
  const { runAction: submitForm, isRunning } = useAsyncAction(
    () => {
      // An invalid field scrolls into view by taking the focus, so it must not have it already.
      Keyboard.dismiss();
      return createProject();
    },
    () => toast.error('Couldn’t save the deck', { description: WRITE_FAILURE_HINT }),
  );

  const renderSizeField = (name: 'width' | 'depth', label: string): ReactElement => (
    <Controller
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
          style={styles.sizeField}
        />
      )}
    />
  );

  return (
    <Sheet
      isModal
      title="New project"
      closeLabel="Cancel"
      height={width < MAX_SHEET_WIDTH ? height : WIDE_SHEET_HEIGHT}
      onClose={onClose}
      onRequestClose={hasTypedText ? () => setIsConfirmingDiscard(true) : undefined}
    >
      <SheetBody footer={<Button label="Create deck" isBusy={isRunning} onPress={submitForm} />}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              placeholder="For example, Backyard deck"
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <ShapePicker value={shape} onChange={selectShape} />
        <View style={styles.row}>
          {renderSizeField('width', isRegularShape(shape) ? 'Width, side to side' : 'Width')}
          {!isRegularShape(shape) && renderSizeField('depth', 'Depth')}
        </View>
        <View style={styles.row}>
          <AttachmentField
            shape={shape}
            value={attachment}
            onChange={(value) => form.setValue('attachment', value)}
            style={styles.choiceField}
          />
          <SegmentedField
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={selectUnits}
            style={styles.choiceField}
          />
        </View>
      </SheetBody>
      {isConfirmingDiscard && (
        <Dialog
          {...DISCARD_DIALOG_PROPS}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  sizeField: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  choiceField: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
