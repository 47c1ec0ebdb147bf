import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';

/** Reads a JSON array of cases, naming the first thing that is wrong with it. */
export function readCases<Schema extends z.ZodTypeAny>(
  file: string,
  schema: Schema,
): z.output<Schema>[] {
  try {
    return z
      .array(schema)
      .parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const where = issue ? `, at ${issue.path.join('.') || 'the top'}` : '';
    throw new Error(`${file}${where}: ${(issue ?? (error as Error)).message}`);
  }
}
