import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { toast } from 'sonner-native';
import type { z } from 'zod';

import type { PropertyBinding } from './use-property';
import { useProjectActions } from '../../project/project-context';

type Draft = {
  text: string;
  /** The bound value that `text` belongs to. Any other value, as after an undo, replaces the text. */
  value: number;
  isCommitted: boolean;
  error?: string;
};

type TextFieldBinding = {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/**
 * Holds the text of a numeric field as the project's pending edit. A tap on another control does not
 * blur an input on a device, so the blur is only one of the events that commit the text.
 */
export function useTextDraft(
  label: string,
  { value, onChange }: PropertyBinding<number>,
  formattedValue: string,
  schema: z.ZodType<number, string>,
): TextFieldBinding {
  const { setPendingEdit, commitPendingEdit } = useProjectActions();
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && draft.value !== value) setDraft(null);

  const commitDraft = useEffectEvent(() => {
    if (!draft) return;
    const { data, error } = schema.safeParse(draft.text);
    setDraft({
      text: draft.text,
      value: data ?? value,
      isCommitted: true,
      error: error?.issues[0].message,
    });
    if (!error) onChange(data);
  });

  useLayoutEffect(() => {
    if (!draft || draft.isCommitted) return;
    setPendingEdit(() => commitDraft());
    return () => setPendingEdit(null);
  }, [draft, setPendingEdit]);

  // Closing the sheet discards invalid text, possibly before its error was visible.
  const reportDiscardedText = useEffectEvent(() => {
    const error = draft && schema.safeParse(draft.text).error;
    if (error) toast.error(`${label} wasn’t changed`, { description: error.issues[0].message });
  });
  useEffect(() => () => reportDiscardedText(), []);

  return {
    value: draft?.text ?? formattedValue,
    error: draft?.error,
    onChangeText: (text) => setDraft({ text, value, isCommitted: false }),
    onBlur: commitPendingEdit,
  };
}
