import { z } from 'zod/v3';
import { tidyLine } from './text';

/** Safe as one segment of a document path, and as a key of a stored map. */
export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'That link is not valid.')
  .refine((id) => !(id in Object.prototype), 'That link is not valid.');

export const instantField = z
  .number()
  .int()
  .min(0)
  .max(Date.UTC(2100, 0), 'That date is too far away.');

export const revisionField = z.number().int().safe().min(0);

/** Text as it was typed, refused by its length before any work is done on it. */
export const typedField = (longest: number, tooLong: string) =>
  z.string().max(longest, tooLong).pipe(z.string());

/** Typed text, which may be blank, measured in characters once it is tidy. */
export const textField = (longest: number, tidy = tidyLine) =>
  // Room for emoji, decomposed accents and stray spaces.
  typedField(4 * longest + 200, `Use at most ${longest} characters.`)
    .transform((typed) => tidy(typed))
    .refine(
      (text) => [...text].length <= longest,
      `Use at most ${longest} characters.`,
    );

const VISIBLE = /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** A required single line, such as a name. */
export const lineField = (what: string, longest: number) =>
  textField(longest).refine((text) => VISIBLE.test(text), `Enter ${what}.`);
