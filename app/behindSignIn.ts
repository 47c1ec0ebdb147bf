// One chunk on the web, so that an invite opens without Firestore or any later screen.
export { openSession } from '@/services/openSession';
export { SignedIn } from './SignedIn';
