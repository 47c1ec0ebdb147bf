// Not the zod resolver, which would bring all of zod 4 into the bundle.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form checked by the schema that the server checks with. */
export function useCheckedForm<Checked, Typed extends FieldValues>(
  schema: z.ZodType<Checked, z.ZodTypeDef, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  return useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
}
