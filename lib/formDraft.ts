import isEqual from 'fast-deep-equal';
import { z } from 'zod/v3';
import type { Fields } from './patch';

/** The fields that someone changed and has not sent, each with the value that they changed it from. */
export const formDraftSchema = z.record(
  z.object({ from: z.unknown(), to: z.unknown() }),
);

export type FormDraft = z.infer<typeof formDraftSchema>;

export const changedNames = (before: Fields, after: Fields) =>
  Object.keys(after).filter((name) => !isEqual(before[name], after[name]));

export function draftOf(saved: Fields, typed: Fields): FormDraft | null {
  const changes = changedNames(saved, typed).map((name) => [
    name,
    { from: saved[name], to: typed[name] },
  ]);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

// A draft may be unfinished, but no form could have made these.
const WRONG_SHAPE = /^invalid_(type|enum_value|literal|union)/;

/** `saved` with a draft laid over it. Where a field has been saved anew since, that newer edit stands. */
export function withDraft<Typed extends Fields>(
  schema: z.ZodTypeAny,
  saved: Typed,
  draft: FormDraft | null,
): Typed {
  const changes = Object.entries(draft ?? {})
    .filter(([name, { from }]) => isEqual(from, saved[name]))
    .map(([name, { to }]) => [name, to] as const);
  if (changes.length === 0) return saved;
  const malformed = schema
    .safeParse({ ...saved, ...Object.fromEntries(changes) })
    .error?.issues.filter(({ code }) => WRONG_SHAPE.test(code))
    .map(({ path }) => path[0]);
  const sound = changes.filter(([name]) => !malformed?.includes(name));
  return { ...saved, ...Object.fromEntries(sound) };
}
