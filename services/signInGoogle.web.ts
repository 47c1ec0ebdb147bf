import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  signInWithPopup,
} from 'firebase/auth';
import { isInAppBrowser } from '@/lib/account/device';
import { backend } from './backend';
import { explainFailure } from './signIn';

const BACKED_OUT = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

export const offersGoogle = () => !isInAppBrowser(navigator.userAgent);

export async function signInWithGoogle(): Promise<void> {
  const google = new GoogleAuthProvider();
  google.setCustomParameters({ prompt: 'select_account' });
  // Given here and not at start-up, where it would load Google's script for everyone.
  await signInWithPopup(
    backend().auth,
    google,
    browserPopupRedirectResolver,
  ).catch((error: { code: string }) => {
    if (!BACKED_OUT.includes(error.code)) explainFailure('Google')(error);
  });
}
