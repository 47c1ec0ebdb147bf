import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  inMemoryPersistence,
  signInWithPopup,
  signOut,
  updateCurrentUser,
  type Auth,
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

let popupAuth: Auth | undefined;

/**
 * Safari blocks a popup that waits for Google's script, so Auth loads it ahead when
 * given the resolver at start-up. On the app's own Auth that would delay every page,
 * a guest's too, so the popup has a second one, made once its button shows.
 */
export const prepareGoogle = () =>
  (popupAuth ??= backend().createAuth('google', {
    persistence: inMemoryPersistence,
    popupRedirectResolver: browserPopupRedirectResolver,
  }));

export async function signInWithGoogle(): Promise<void> {
  const google = new GoogleAuthProvider();
  google.setCustomParameters({ prompt: 'select_account' });
  const auth = prepareGoogle();
  const result = await signInWithPopup(auth, google).catch(
    (error: { code: string }) => {
      if (!BACKED_OUT.includes(error.code)) explainFailure('Google')(error);
    },
  );
  if (!result) return;
  await updateCurrentUser(backend().auth, result.user);
  await signOut(auth);
}
