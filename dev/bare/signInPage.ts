// A benchmark's baseline. The least that a newcomer's page can do with the Firebase SDK: sign in, and write one document.
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
} from 'firebase/firestore';
import { portsAround, PROJECT_ID } from '@/dev/ports';

const ports = portsAround(Number(location.port));
const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' });
const auth = initializeAuth(app);
connectAuthEmulator(auth, `http://${location.hostname}:${ports.auth}`, {
  disableWarnings: true,
});
const db = getFirestore(app);
connectFirestoreEmulator(db, location.hostname, ports.firestore, {
  mockUserToken: 'owner',
});

const given = new URLSearchParams(location.hash.slice(1));
void signInWithCustomToken(auth, given.get('token')!).then(() =>
  setDoc(doc(db, 'bench', given.get('id')!), { at: Date.now() }),
);
