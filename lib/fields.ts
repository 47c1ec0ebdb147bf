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

/** Typed text, which may be blank, measured in characters once it is tidy. */
export const textField = (longest: number, tidy = tidyLine) =>
  z
    .string()
    .transform((typed) => tidy(typed))
    .refine(
      (text) => [...text].length <= longest,
      `Use at most ${longest} characters.`,
    );

/** A required single line, such as a name. */
export const lineField = (what: string, longest: number) =>
  textField(longest).refine((text) => text.length > 0, `Enter ${what}.`);
