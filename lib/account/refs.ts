import { docRef } from '../refs';
import type { User } from './user';

export const userDoc = (uid: string) => docRef<User>(`users/${uid}`);
