import { z } from 'zod/v3';
import type { Fields } from '../patch';
import { FORMAT_VERSION, idOf } from '../refs';
import { billUpgrade, claimsUpgrade } from './bills';
import { applyUpgrades, type Upgrade } from './upgrade';

/** A ballot or an RSVP names its owner, so that one query finds all of a person's. */
const answerOwners: Upgrade[] = ['ballots', 'rsvps'].map((collection) => ({
  to: 2,
  collection,
  upgrade: (fields, path) => ({ ...fields, ownerId: idOf(path) }),
}));

/** The account's one push token becomes that of its first device. */
const pushTokensByDevice: Upgrade = {
  to: 2,
  collection: 'users',
  upgrade: ({ pushToken, ...fields }) =>
    pushToken === undefined
      ? fields
      : { pushTokens: { a: pushToken ?? '' }, ...fields },
};

const status = z.object({ status: z.string() });

const oldPlan = z.object({
  open: z.boolean(),
  state: z.string(),
  voteDeadline: z.number(),
  dates: z.array(z.object({ startsAt: z.number() })),
  booking: status.extend({ change: status.optional() }).nullable(),
});

/**
 * The sweep now also watches unanswered requests, and dates that come before the
 * deadline. Making those plans due has it work out when to look at them.
 */
const watchOpenPlans: Upgrade = {
  to: 2,
  collection: 'plans',
  upgrade(fields) {
    const { open, state, voteDeadline, dates, booking } = oldPlan.parse(fields);
    const needsWatching =
      state === 'voting'
        ? dates.some(({ startsAt }) => startsAt <= voteDeadline)
        : open && (booking?.change ?? booking)?.status === 'requested';
    return needsWatching ? { ...fields, dueAt: fields.createdAt } : fields;
  },
};

/** The server's step has given the invite a document of its own by now. */
const groupsWithGuests: Upgrade = {
  to: 2,
  collection: 'groups',
  upgrade: ({ invite: _moved, ...fields }) => ({
    guests: [],
    guestIds: [],
    ...fields,
  }),
};

/** In order. Once released, an upgrade is never changed or removed. */
export const UPGRADES: Upgrade[] = [
  billUpgrade,
  claimsUpgrade,
  ...answerOwners,
  pushTokensByDevice,
  watchOpenPlans,
  groupsWithGuests,
];

// Whatever has been parsed has lost its `v`, and is in today's format.
const versioned = z.object({ v: z.number().default(FORMAT_VERSION) });

/** A document, or an unsent change to one, brought from the format of its `v` to today's. */
export function upgradeDocument(path: string, stored: unknown): Fields {
  const from = versioned.parse(stored).v;
  const { v, id, ...fields } = stored as Fields;
  return applyUpgrades(
    UPGRADES.filter(({ to }) => to > from),
    path,
    fields,
  );
}
