import { zodResolver } from '@hookform/resolvers/zod';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { useDesignerActions } from './designer-context';
import { getLengthSubject } from './length-subject';
import { getEditErrorMessage } from '../../editor/edit-result';
import type { EditTarget } from '../../editor/hit-test';
import { formatExactLength } from '../../engine/units/format';
import { useProject, useProjectActions } from '../../project/project-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { LengthField } from '../../ui/length-field';
import { createLengthSchema } from '../../ui/length-schema';
import { MAX_FONT_SCALE } from '../../ui/text';
import type { TextInputHandle } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';

/** The height of the field's label at a font scale of 1. */
const LABEL_HEIGHT = 18;

/** Edits the length of `selection`. The plan previews each valid value as it is typed. */
export function LengthEntry({ selection }: { selection: EditTarget }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { design, units } = useProject();
  const { commitDesign } = useProjectActions();
  const { previewLength, closeLengthEntry } = useDesignerActions();
  useBackHandler(closeLengthEntry);

  // On iOS, only focus() selects the current text; autoFocus would append the typed digits to it.
  const inputRef = useRef<TextInputHandle>(null);
  useEffect(() => inputRef.current?.focus(), []);

  const subject = getLengthSubject(design, selection);
  const currentText = formatExactLength(subject.lengthMm, units);
  const editSchema = createLengthSchema(units, subject.range).transform((lengthMm, context) => {
    // The displayed length is rounded, so entering it again is not an edit.
    if (formatExactLength(lengthMm, units) === currentText) return design;
    const result = subject.setLength(lengthMm);
    if (result.error) context.addIssue(getEditErrorMessage(result.error, units));
    return result.design;
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ edit: editSchema })),
    defaultValues: { edit: currentText },
  });
  const { field, fieldState } = useController({ control, name: 'edit' });

  const submitLength = handleSubmit(({ edit: editedDesign }) => {
    commitDesign(editedDesign);
    closeLengthEntry();
  });

  return (
    <Card variant="floating" onAccessibilityEscape={closeLengthEntry} style={styles.card}>
      <LengthField
        ref={inputRef}
        submitBehavior="submit"
        label={subject.label}
        units={units}
        value={field.value}
        hint={`Now ${currentText}`}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          field.onChange(text);
          previewLength(editSchema.safeParse(text).data ?? design);
        }}
        onSubmitEditing={() => void submitLength()}
        style={styles.field}
      />
      <View
        style={[
          styles.actions,
          { marginTop: LABEL_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + SPACING.sm },
        ]}
      >
        <Button label="Set" onPress={() => void submitLength()} />
        <IconButton icon={X} label="Cancel" onPress={closeLengthEntry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  field: { flex: 1 },
  actions: { flexDirection: 'row' },
});
