import type { Fields } from '../patch';
import { collectionOf } from '../refs';

/** A pure change to each document of one collection. */
export type Upgrade = {
  /** The format that it leads to. */
  to: number;
  collection: string;
  /**
   * Gives all of the document's fields. Where phones write the collection, it
   * also gets their unsent changes, which hold only some of the fields, and it
   * must leave alone whatever is already in the new format.
   */
  upgrade(fields: Fields, path: string): Fields;
};

export const applyUpgrades = (
  upgrades: Upgrade[],
  path: string,
  fields: Fields,
): Fields =>
  upgrades
    .filter(({ collection }) => collection === collectionOf(path))
    .reduce((upgraded, { upgrade }) => upgrade(upgraded, path), fields);
