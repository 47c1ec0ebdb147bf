// Not the zod resolver, which would bring all of zod 4 into the bundle.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type SubmitErrorHandler,
} from 'react-hook-form';
import type { z } from 'zod/v3';
import { changedNames } from '@/lib/formDraft';

/**
 * A form checked by the schema that the server checks with. It opens with `shown`,
 * and each field follows that, as when a newer copy arrives, until someone types in it.
 */
export function useCheckedForm<Checked, Typed extends FieldValues>(
  schema: z.ZodType<Checked, z.ZodTypeDef, Typed>,
  saved: NoInfer<DefaultValues<Typed>>,
  shown = saved,
) {
  const form = useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues: shown,
  });

  const lastShown = useRef<FieldValues>(shown);
  useLayoutEffect(() => {
    const before = lastShown.current;
    const after: FieldValues = (lastShown.current = shown);
    for (const name of changedNames(before, after) as Path<Typed>[])
      if (isEqual(form.getValues(name), before[name]))
        form.setValue(name, after[name]);
  });

  /** As `handleSubmit`, but gives only the fields that differ from `saved`. */
  const handleChanges = (
    onValid: (changes: Partial<Checked>, whole: Checked) => unknown,
    onInvalid?: SubmitErrorHandler<Typed>,
  ) =>
    form.handleSubmit((checked) => {
      const names = changedNames(saved, form.getValues());
      const changes = Object.entries(checked as object).filter(([name]) =>
        names.includes(name),
      );
      return onValid(Object.fromEntries(changes) as Partial<Checked>, checked);
    }, onInvalid);

  return { ...form, handleChanges };
}
