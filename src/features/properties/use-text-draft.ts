import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import type { PropertyBinding } from './use-property';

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

/** Holds the text of a numeric field, and commits it when the field loses focus or unmounts. */
export function useTextDraft(
  { value, onChange }: PropertyBinding<number>,
  formattedValue: string,
  schema: z.ZodType<number, string>,
): TextFieldBinding {
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && draft.value !== value) setDraft(null);

  function commitDraft(): void {
    if (!draft || draft.isCommitted) return;
    const { data, error } = schema.safeParse(draft.text);
    setDraft({
      text: draft.text,
      value: data ?? value,
      isCommitted: true,
      error: error?.issues[0].message,
    });
    if (!error) onChange(data);
  }

  const commitLatestDraft = useEffectEvent(commitDraft);
  useEffect(() => () => commitLatestDraft(), []);

  return {
    value: draft?.text ?? formattedValue,
    error: draft?.error,
    onChangeText: (text) => setDraft({ text, value, isCommitted: false }),
    onBlur: commitDraft,
  };
}
