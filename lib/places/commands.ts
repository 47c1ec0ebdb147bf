import { z } from 'zod/v3';
import { command } from '../command';
import { idField } from '../fields';
import { LIMITS } from '../limits';
import { CUISINES } from './cuisines';
import { DIETS } from './diets';
import type { Locations, SearchReply } from './search/reply';

const TOO_MANY_CHIPS = `A search can have at most ${LIMITS.filtersPerSearch} filters.`;

const filterField = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cuisine'), value: z.enum(CUISINES) }),
  z.object({
    kind: z.literal('budget'),
    value: z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4)]),
  }),
  z.object({ kind: z.literal('diet'), value: z.enum(DIETS) }),
]);

const textField = z
  .string()
  .max(
    LIMITS.searchCharacters,
    `A search can be at most ${LIMITS.searchCharacters} characters.`,
  );

const searchFields = z.object({
  text: textField,
  filters: z
    .array(filterField)
    .max(LIMITS.filtersPerSearch, TOO_MANY_CHIPS)
    .default([]),
  /** The keys of chips that were read from the text and then removed. */
  dropped: z
    .array(z.string())
    .max(LIMITS.filtersPerSearch, TOO_MANY_CHIPS)
    .default([]),
  /** Only the guide's picks, tier by tier. */
  byTier: z.boolean().default(false),
  offset: z.number().int().min(0).default(0),
});

export type SearchRequest = z.output<typeof searchFields>;

const locationsFields = z.object({
  text: textField,
  chainId: idField.optional(),
});

export type LocationsRequest = z.output<typeof locationsFields>;

export const placeCommands = {
  findLocations: command<Locations>()(locationsFields, { callable: 'search' }),
  searchPlaces: command<SearchReply>()(searchFields, { callable: 'search' }),
};
