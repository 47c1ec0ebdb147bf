import { signInWithEmailLink } from 'firebase/auth';
import { backend } from './backend';
import { sendCommand } from './commands';

export async function signInWithCode(
  email: string,
  code: string,
): Promise<void> {
  const { link } = await sendCommand('checkSignInCode', { email, code });
  await signInWithEmailLink(backend().auth, email, link);
}
