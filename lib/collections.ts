import { ZodError, type z } from 'zod/v3';
import { userSchema } from './account/user';
import { billSchema, claimsSchema } from './bills/bill';
import { groupSchema } from './groups/group';
import { inviteSchema } from './groups/invite';
import { seatRequestSchema } from './guests/request';
import { debtSchema } from './ledger/debt';
import { settleUpSchema } from './ledger/settleUp';
import { upgradeDocument } from './migrations';
import { inboxNoticeSchema } from './notices/notice';
import { rsvpSchema } from './outings/outing';
import { photoSchema } from './photos';
import { restaurantSchema } from './places/restaurant';
import { ballotSchema, planSchema } from './plans/plan';
import { collectionOf, idOf, type WithId } from './refs';
import { reviewedSchema, reviewSchema } from './reviews/review';

export type Schemas = Record<string, z.ZodType<object, z.ZodTypeDef, unknown>>;

/** What phones read, by collection name. */
export const COLLECTIONS: Schemas = {
  ballots: ballotSchema,
  bills: billSchema,
  claims: claimsSchema,
  debts: debtSchema,
  groups: groupSchema,
  inbox: inboxNoticeSchema,
  invite: inviteSchema,
  photos: photoSchema,
  plans: planSchema,
  restaurants: restaurantSchema,
  reviewed: reviewedSchema,
  reviews: reviewSchema,
  rsvps: rsvpSchema,
  seatRequests: seatRequestSchema,
  settleUps: settleUpSchema,
  users: userSchema,
};

/** A problem names fields and never quotes a value, so it is fit for a log. */
type Parsed<T> =
  | { document: WithId<T>; problem?: undefined }
  | { document?: undefined; problem: string };

/** A document as stored, in whichever format its `v` says, as today's code reads it. */
export function parseDocument<T>(
  path: string,
  stored: unknown,
  schemas = COLLECTIONS,
): Parsed<T> {
  const schema = schemas[collectionOf(path)];
  if (!schema) return { problem: 'no schema' };
  try {
    const fields = schema.parse(upgradeDocument(path, stored));
    return { document: { ...fields, id: idOf(path) } as WithId<T> };
  } catch (error) {
    return { problem: describe(error) };
  }
}

const describe = (error: unknown) =>
  error instanceof ZodError
    ? error.issues
        .slice(0, 5)
        .map(({ path, code }) => `${path.join('.')}: ${code}`)
        .join(', ')
    : 'its upgrade failed';
