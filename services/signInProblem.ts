import { UNPROVED_ADDRESS } from '@/lib/account/claims';
import { refuse } from '@/lib/refusal';

// Auth gives the first when Google's script does not load.
const UNREACHED = ['auth/internal-error', 'auth/network-request-failed'];

/** Rethrows a failed Apple or Google sign-in, as a sentence where Auth's own code says too little. */
export const explainFailure =
  (provider: 'Apple' | 'Google') =>
  (error: { code?: unknown; message?: string }): never => {
    // A blocking function's refusal arrives as an internal error that quotes it.
    if (error.message?.includes(UNPROVED_ADDRESS))
      refuse('permission-denied', UNPROVED_ADDRESS);
    const code = String(error.code);
    if (code.startsWith('auth/') && !UNREACHED.includes(code)) throw error;
    refuse(
      'unavailable',
      `We could not reach ${provider}. Check your connection, or use an emailed code.`,
    );
  };
