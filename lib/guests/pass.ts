/** Auth's own uids have no dash, so only the server can make one that starts like this. */
export const PASS_PREFIX = 'pass-';

/** Whether a uid is a guest's device, and not an account. `firestore.rules` asks the same. */
export const isPass = (uid: string) => uid.startsWith(PASS_PREFIX);

export const NEEDS_ACCOUNT =
  'That needs an account. Sign in, and you keep everything.';

/** What a seat is called once its guest has erased their name. */
export const FORMER_GUEST = 'former guest';

/** Anyone can give any name for a pass, so it is marked wherever it shows. */
export const shownName = (name: string, uid: string | null) =>
  uid && isPass(uid) ? `${name} (guest)` : name;

/** False for an erased guest, and for "Guest 2", whom someone only counted in their RSVP. */
export const hasOwnName = (name: string) =>
  !name.startsWith(FORMER_GUEST) && !/^Guest \d+/.test(name);
