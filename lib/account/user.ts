import { z } from 'zod/v3';
import { lineField } from '../fields';
import { FORMER_MEMBER } from '../groups/group';
import { paymentDetailsSchema } from '../ledger/paymentDetails';
import { instant } from '../stored';

// A few letters, such as the Hangul filler, draw nothing. `firestore.rules` reads a name the same way.
const lettersOf = (name: string) =>
  name
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, '')
    .toLowerCase();

export const displayNameField = lineField('your name', 40)
  .refine(
    (name) => lettersOf(name) !== '',
    'Use at least one letter, so that friends know who you are.',
  )
  .refine(
    (name) => lettersOf(name) !== lettersOf(FORMER_MEMBER),
    'That is what we call deleted accounts. Choose another name.',
  );

/** Private to its owner. Its id is the Firebase Auth uid, and Auth holds the email. */
export const userSchema = z.object({
  displayName: z.string(),
  phone: z.string().nullish(),
  /** By kind. Notices are on unless set to false here. */
  notices: z.record(z.boolean()).optional(),
  mailNotices: z.boolean().optional(),
  inboxSeenAt: instant.optional(),
  payment: paymentDetailsSchema.optional(),
  pushTokens: z.record(z.string()).optional(),
  /** Authors whose reviews this person does not want to see. */
  blocked: z.record(z.boolean()).optional(),
  createdAt: instant,
  at: instant,
});
export type User = z.infer<typeof userSchema>;
