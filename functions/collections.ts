import { COLLECTIONS, type Schemas } from '@/lib/collections';
import { deliverySchema } from '@/lib/notices/delivery';
import { nudgeCountsSchema } from '@/lib/outings/nudges';
import {
  appleTokenSchema,
  deletionSchema,
  secretSchema,
  signInCodesSchema,
  usageSchema,
} from './account/refs';
import { counterSchema, requestSchema } from './core/refs';
import { downloadSchema } from './downloads/refs';
import { departureSchema, storedInviteSchema } from './groups/refs';
import { guestLinkSchema } from './ledger/refs';
import { mailCountsSchema } from './notices/refs';
import { formatSchema } from './migrations/refs';
import { bookingContactSchema, bookingRequestSchema } from './outings/refs';
import {
  bundleStampSchema,
  catalogueStateSchema,
  packPartSchema,
} from './places/refs';
import { scanSchema } from './receipts/refs';
import { reportsSchema } from './reviews/refs';

/** What phones read, and what only the server does, by collection name. */
export const ALL_COLLECTIONS: Schemas = {
  ...COLLECTIONS,
  appleTokens: appleTokenSchema,
  bookingContacts: bookingContactSchema,
  bookingRequests: bookingRequestSchema,
  catalogue: catalogueStateSchema.or(bundleStampSchema),
  counters: counterSchema,
  deletions: deletionSchema,
  deliveries: deliverySchema,
  departures: departureSchema,
  downloads: downloadSchema,
  format: formatSchema,
  guestLinks: guestLinkSchema,
  invites: storedInviteSchema,
  mailCounts: mailCountsSchema,
  nudges: nudgeCountsSchema,
  requests: requestSchema,
  reviewReports: reportsSchema,
  scans: scanSchema,
  searchPack: packPartSchema,
  secrets: secretSchema,
  signInCodes: signInCodesSchema,
  usage: usageSchema,
};

/**
 * A transaction goes on without a damaged document in a list of these. In any
 * other list it fails, since money added up from the rest would be wrong.
 */
export const SKIPPED_IF_DAMAGED = new Set([
  'ballots',
  'groups',
  'plans',
  'reviewed',
  'reviews',
  'rsvps',
]);
