import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';
import {
  changedNames,
  draftOf,
  formDraftSchema,
  withDraft,
  type FormDraft,
} from '@/lib/formDraft';
import { useCheckedForm } from './useCheckedForm';
import { useSavedState } from './useSavedState';

/** A form's draft on this device. Show the form once it is no longer undefined. */
export const useFormDraft = (name: string) =>
  useSavedState(`draft:${name}`, formDraftSchema);

/** A checked form that opens with its draft over what is saved, and reports each change. */
export function useDraftForm<Checked, Typed extends FieldValues>(
  schema: z.ZodType<Checked, z.ZodTypeDef, Typed>,
  saved: NoInfer<Typed>,
  draft: FormDraft | null,
  onDraft: (draft: FormDraft | null) => void,
) {
  const [openedWith, setOpenedWith] = useState(draft);
  const shown = withDraft(schema, saved, openedWith);
  const form = useCheckedForm(
    schema,
    saved as DefaultValues<Typed>,
    shown as DefaultValues<Typed>,
  );
  const { subscribe, reset } = form;

  const report = useEffectEvent((typed: Typed) =>
    onDraft(draftOf(saved, typed)),
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => report(values),
      }),
    [subscribe],
  );

  function discard() {
    reset(saved);
    onDraft(null);
    setOpenedWith(null);
  }

  return { ...form, restored: changedNames(saved, shown).length > 0, discard };
}
