import { Refusal } from '@/lib/refusal';

const NO_ANSWER =
  'We could not reach Salusalo. Check your connection and try again.';

const SENTENCES: Record<string, string> = {
  'auth/network-request-failed': NO_ANSWER,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been closed.',
  'auth/invalid-action-code': 'That code has been used. Send a new one.',
  'auth/expired-action-code': 'That code has expired. Send a new one.',
  'auth/popup-blocked':
    'Your browser blocked the sign-in window. Tap again, allow pop-ups, or use an emailed code.',
  'auth/operation-not-allowed':
    'That way of signing in is not available. Use an emailed code.',
  'auth/invalid-credential':
    'That sign-in was refused. Try again, or use an emailed code.',
  'auth/account-exists-with-different-credential':
    'This address already has an account. Sign in with an emailed code.',
  'functions/internal': NO_ANSWER,
  'functions/unavailable': NO_ANSWER,
  'functions/deadline-exceeded': NO_ANSWER,
  'functions/unauthenticated': 'Your sign-in has expired. Sign in again.',
};

/** The one place where an error becomes a sentence. Raw messages are never shown. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const code = (error as { code?: string } | null)?.code ?? '';
  return SENTENCES[code] ?? 'Something went wrong. Try again.';
}
