import * as SecureStore from 'expo-secure-store';

const keyOf = (uid: string) => `lock.${uid}`;

/** Synchronous, so that the very first frame is already locked. */
export const readLockSetting = (uid: string) =>
  SecureStore.getItem(keyOf(uid)) === 'on';

export const saveLockSetting = (uid: string, on: boolean) =>
  on
    ? SecureStore.setItemAsync(keyOf(uid), 'on')
    : SecureStore.deleteItemAsync(keyOf(uid));
