// One chunk on the web, so that an invite opens without Firestore or any later screen.
export { DEVICE_STEPS } from '@/services/migrations/steps';
export { openSession } from '@/services/openSession';
export { SignedIn } from './SignedIn';
