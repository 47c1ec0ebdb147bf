import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';
import { useCheckedForm } from './useCheckedForm';

/** A checked form that starts from its draft, if there is one, and reports each change. */
export function useDraftForm<Checked, Typed extends FieldValues>(
  schema: z.ZodType<Checked, z.ZodTypeDef, Typed>,
  start: NoInfer<Typed>,
  draft: NoInfer<Typed> | null,
  onDraft: (draft: NoInfer<Typed> | null) => void,
) {
  const form = useCheckedForm(schema, (draft ?? start) as DefaultValues<Typed>);
  const [restored, setRestored] = useState(draft !== null);
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraft(values),
      }),
    [subscribe, onDraft],
  );

  function discard() {
    reset(start);
    onDraft(null);
    setRestored(false);
  }

  return { ...form, restored, discard };
}
