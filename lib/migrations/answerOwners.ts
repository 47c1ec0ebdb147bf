import { idOf } from '../refs';
import type { Upgrade } from './upgrade';

/** A ballot or an RSVP names its owner, so that one query finds all of a person's. */
export const answerOwners: Upgrade[] = ['ballots', 'rsvps'].map(
  (collection) => ({
    to: 2,
    collection,
    upgrade: (fields, path) => ({ ...fields, ownerId: idOf(path) }),
  }),
);
