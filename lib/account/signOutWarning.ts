import type { QueuedChange } from '../queuedChange';
import { countOf } from '../text';

type Device = {
  queued: readonly QueuedChange[];
  online: boolean;
  getsPush: boolean;
};

// The app writes these by itself, and nobody would miss them.
const HOUSEKEEPING = ['pushTokens', 'inboxSeenAt'];

/** What signing out now would cost, or null when it costs nothing. */
export function signOutWarning({ queued, online, getsPush }: Device) {
  const unsent = queued.filter(
    (change) =>
      change.kind === 'command' ||
      Object.keys(change.fields).some((name) => !HOUSEKEEPING.includes(name)),
  ).length;
  const costs = [
    unsent > 0 &&
      `You have ${countOf(unsent, 'change')} still waiting to be sent, which signing out discards.`,
    getsPush &&
      !online &&
      'You are offline, so we cannot stop your notifications from reaching this device.',
  ];
  return costs.filter(Boolean).join(' ') || null;
}
