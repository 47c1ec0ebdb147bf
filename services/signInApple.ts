import * as Apple from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import {
  OAuthProvider,
  signInWithCredential,
  updateProfile,
} from 'firebase/auth';
import { refuse } from '@/lib/refusal';
import { backend } from './backend';
import { sendCommand } from './commands';
import { explainFailure, namesFromApple } from './signIn';

export {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

async function askApple(rawNonce: string) {
  const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
  const nonce = await Crypto.digestStringAsync(
    Crypto.CryptoDigestAlgorithm.SHA256,
    rawNonce,
  );
  return Apple.signInAsync({
    nonce,
    requestedScopes: [FULL_NAME, EMAIL],
  }).catch((error: { code?: string }) => {
    // iOS gives this when the device has no Apple Account.
    if (error.code === 'ERR_REQUEST_UNKNOWN')
      refuse(
        'failed-precondition',
        'Apple could not sign you in. Check your Apple Account in Settings, or use an emailed code.',
      );
    if (error.code !== 'ERR_REQUEST_CANCELED') explainFailure('Apple')(error);
  });
}

/** Does nothing if the person backs out. */
export async function signInWithApple(): Promise<void> {
  const rawNonce = Crypto.randomUUID();
  const answer = await askApple(rawNonce);
  if (!answer?.identityToken || !answer.authorizationCode) return;
  const { identityToken: idToken, authorizationCode, fullName } = answer;
  if (fullName?.givenName)
    namesFromApple.set(answer.user, Apple.formatFullName(fullName));

  const { user } = await signInWithCredential(
    backend().auth,
    new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
  ).catch(explainFailure('Apple'));
  const displayName = namesFromApple.get(answer.user);
  // The person is in by now, whatever becomes of these.
  await Promise.allSettled([
    sendCommand('keepAppleToken', { authorizationCode }),
    displayName && updateProfile(user, { displayName }),
  ]);
}
