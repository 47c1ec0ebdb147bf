import { z } from 'zod/v3';
import type { Fields } from '../patch';
import { FORMAT_VERSION } from '../refs';
import { answerOwners } from './answerOwners';
import { groupsWithGuests } from './groups';
import { watchOpenPlans } from './plans';
import { pushTokensByDevice } from './pushTokens';
import { billUpgrade, claimsUpgrade } from './bills';
import { applyUpgrades, type Upgrade } from './upgrade';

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
