const keyOf = (uid: string) => `${uid}:lock`;

export const readLockSetting = (uid: string) =>
  localStorage.getItem(keyOf(uid)) === 'on';

export async function saveLockSetting(uid: string, on: boolean) {
  if (on) localStorage.setItem(keyOf(uid), 'on');
  else localStorage.removeItem(keyOf(uid));
}
