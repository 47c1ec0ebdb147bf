import type { Upgrade } from './upgrade';

/** The account's one push token becomes that of its first device. */
export const pushTokensByDevice: Upgrade = {
  to: 2,
  collection: 'users',
  upgrade: ({ pushToken, ...fields }) =>
    pushToken === undefined
      ? fields
      : { pushTokens: { a: pushToken ?? '' }, ...fields },
};
