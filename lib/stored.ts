import { z } from 'zod/v3';

// Parts of the schemas of stored documents. Those check shape alone: a limit
// belongs to the input, or lowering it would shut away what is already stored.

export const instant = z.number();

export const centavos = z.number().int();

/** Written as a date and read only by Firestore, which then deletes the document. */
export const expiry = z.custom<Date>(Boolean);

/** One of the keys of a table of labels. */
export const keyOf = <Key extends string>(table: Record<Key, unknown>) =>
  z.enum(Object.keys(table) as [Key, ...Key[]]);

/** A map in which a bad entry costs only itself. */
export const soundEntries = <Entry>(
  schema: z.ZodType<Entry, z.ZodTypeDef, unknown>,
) =>
  z.record(z.unknown()).transform((map) => {
    const sound: Record<string, Entry> = {};
    for (const [key, value] of Object.entries(map)) {
      const entry = schema.safeParse(value);
      if (entry.success) sound[key] = entry.data;
    }
    return sound;
  });
