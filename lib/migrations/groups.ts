import type { Upgrade } from './upgrade';

/** The server's step has given the invite a document of its own by now. */
export const groupsWithGuests: Upgrade = {
  to: 2,
  collection: 'groups',
  upgrade: ({ invite: _moved, ...fields }) => ({
    guests: [],
    guestIds: [],
    ...fields,
  }),
};
