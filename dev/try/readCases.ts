import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';

/** Reads a JSON array of cases, naming the first thing that is wrong with it. */
export function readCases<Schema extends z.ZodTypeAny>(
  file: string,
  schema: Schema,
): z.output<Schema>[] {
  const checked = z
    .array(schema)
    .safeParse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  if (checked.success) return checked.data;
  const [issue] = checked.error.issues;
  throw new Error(
    `${file}, at ${issue?.path.join('.') || 'the top'}: ${issue?.message}`,
  );
}
