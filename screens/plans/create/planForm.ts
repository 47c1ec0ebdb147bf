import { z } from 'zod/v3';
import { wordingFields } from '@/lib/plans/commands';
import { placeChoiceSchema } from '@/lib/plans/place';

export const planForm = wordingFields
  .extend({
    decided: z.boolean(),
    places: z.array(placeChoiceSchema),
    dates: z.array(z.number()),
  })
  .superRefine(({ decided, places, dates }, context) => {
    const needsOne = (name: string, what: string, { length }: unknown[]) =>
      length !== 1 &&
      context.addIssue({
        code: 'custom',
        path: [name],
        message: length
          ? `Keep one ${what}, or let everyone vote.`
          : `Choose the ${what}.`,
      });
    if (!decided) return;
    needsOne('places', 'place', places);
    needsOne('dates', 'time', dates);
  });

/** What the lists of places and of dates are both handed. */
export type ListFieldProps<Item> = {
  chosen: Item[];
  /** A new choice replaces the last. */
  single: boolean;
  problem?: string;
  onChange(chosen: Item[]): void;
};
