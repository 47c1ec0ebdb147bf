import { countOf } from '../text';

type Device = { unsent: number; online: boolean; getsPush: boolean };

/** What signing out now would cost, or null when it costs nothing. */
export function signOutWarning({ unsent, online, getsPush }: Device) {
  const costs = [
    unsent > 0 &&
      `You have ${countOf(unsent, 'change')} still waiting to be sent, which signing out discards.`,
    getsPush &&
      !online &&
      'You are offline, so we cannot stop your notifications from reaching this device.',
  ];
  return costs.filter(Boolean).join(' ') || null;
}
