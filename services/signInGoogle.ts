import {
  GoogleSignin,
  isSuccessResponse,
} from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { logError } from '@/lib/log';
import { refuse } from '@/lib/refusal';
import { backend } from './backend';
import { explainFailure } from './signIn';

export const offersGoogle = () => !!backend().config.google;

/** Only a browser has anything to load ahead of the tap. */
export function prepareGoogle(): void {}

/** Does nothing if the person backs out. */
export async function signInWithGoogle(): Promise<void> {
  const { auth, config } = backend();
  GoogleSignin.configure(config.google);
  await GoogleSignin.hasPlayServices().catch(() =>
    refuse(
      'failed-precondition',
      'Google sign-in needs Google Play services. Use an emailed code.',
    ),
  );
  const response = await GoogleSignin.signIn().catch(explainFailure('Google'));
  if (!isSuccessResponse(response)) return;
  // Firebase keeps the sign-in. Google's own would let the next person in without a choice of account.
  GoogleSignin.signOut().catch((error) =>
    logError('Could not sign out of Google', error),
  );
  await signInWithCredential(
    auth,
    GoogleAuthProvider.credential(response.data.idToken),
  ).catch(explainFailure('Google'));
}
