import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { storage } from './storage';

// The React Native build exports this, but the package's types describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(store: typeof storage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(storage);
