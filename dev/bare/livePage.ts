// A benchmark's baseline. The least that a live page can do: its button writes one document, and it shows that document.
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  onSnapshot,
  setDoc,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { portsAround, PROJECT_ID } from '@/dev/ports';

const db = getFirestore(initializeApp({ projectId: PROJECT_ID }));
connectFirestoreEmulator(
  db,
  location.hostname,
  portsAround(Number(location.port)).firestore,
  { mockUserToken: 'owner' },
);

// With a collection named after the `#`, it listens to all of that, as a screen of tallies must.
const crowd = location.hash.slice(1);
const counter = doc(db, crowd || 'bench', 'counter');
const show = (snapshot?: DocumentSnapshot) =>
  (document.querySelector('output')!.textContent = String(
    snapshot?.get('at') ?? 0,
  ));

document.querySelector('button')!.onclick = () =>
  setDoc(counter, { at: Date.now() });
if (crowd)
  onSnapshot(counter.parent, ({ docs }) =>
    show(docs.find(({ id }) => id === counter.id)),
  );
else onSnapshot(counter, show);
