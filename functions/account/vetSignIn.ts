import {
  HttpsError,
  type AuthBlockingEvent,
} from 'firebase-functions/identity';
import { UNPROVED_ADDRESS } from '@/lib/account/claims';
import { isPass } from '@/lib/guests/pass';

const PROVIDERS = ['apple.com', 'google.com'];

/** The address that this way of signing in has just shown to be the person's. */
function provedBy({ eventType, data, additionalUserInfo }: AuthBlockingEvent) {
  // Everywhere else, Auth calls an email link "password".
  const method = eventType.split(':')[1] ?? '';
  if (method === 'emailLink') return data?.email;
  if (!PROVIDERS.includes(method)) return undefined;
  const profile = additionalUserInfo?.profile ?? {};
  // Apple sends this as a string.
  if (String(profile.email_verified ?? profile.verified_email) === 'false')
    return undefined;
  return (
    (profile.email as string | undefined) ??
    data?.providerData.find(({ providerId }) => providerId === method)?.email
  );
}

/**
 * Auth asks this before it makes an account and before each sign-in. Email
 * links cannot be turned on without passwords, so those are refused here. So is
 * whatever a password's holder may have left behind: a Google account of their
 * own linked to this one, or their own address put in its owner's place.
 */
export function vetSignIn(event: AuthBlockingEvent): string {
  const email = event.data?.email;
  const owner = event.data?.customClaims?.ownerEmail ?? email;
  if (
    !email ||
    // A pass never becomes an account. Its seats move to one.
    isPass(event.data?.uid ?? '') ||
    email !== owner ||
    provedBy(event)?.toLowerCase() !== email.toLowerCase()
  )
    throw new HttpsError('permission-denied', UNPROVED_ADDRESS);
  return email;
}

/** What a vetted sign-in adds to the account, and to this session's tokens alone. */
export function claimsFor(event: AuthBlockingEvent) {
  const email = vetSignIn(event);
  return {
    customClaims: { ...event.data?.customClaims, ownerEmail: email },
    sessionClaims: { provedEmail: email },
  };
}
