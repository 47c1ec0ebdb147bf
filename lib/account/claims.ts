import { isPass } from '../guests/pass';

/**
 * Whether a token is an account's. Only the function that vets each sign-in adds
 * `provedEmail`, so a password's token, a pass, and any token issued while that
 * function is not deployed all fail. `firestore.rules` asks the same.
 */
const holdsAccount = (claims: Record<string, unknown>) =>
  typeof claims.email === 'string' && claims.provedEmail === claims.email;

/** The uid behind a token that is an account's or a pass's, and otherwise null. */
export const callerOf = (uid: string, claims: Record<string, unknown>) =>
  isPass(uid) || holdsAccount(claims) ? uid : null;

export const UNPROVED_ADDRESS =
  'That sign-in does not show that the address is yours. Use an emailed code.';
