import type { QueuedChange } from '../queuedChange';
import { countOf } from '../text';
import { MINUTE, type Instant } from '../time';

export const LOCK_AFTER_MINUTES = 5;

/** Turning the phone's clock back does not get past the lock. */
export const wasAwayTooLong = (leftAt: Instant, now: Instant) =>
  now < leftAt || now - leftAt >= LOCK_AFTER_MINUTES * MINUTE;

/** An account keeps a token for each of this many devices. The rules list the same keys. */
const SLOTS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'] as const;

/** By slot. An empty text is a free slot, since a queued change cannot delete a key. */
type PushTokens = Record<string, string>;

export const slotOf = (tokens: PushTokens = {}, token: string | null) =>
  SLOTS.find((slot) => tokens[slot] === token);

/** With none free, a device gives way. If it is still in use, it takes a slot again at its next launch. */
export const freeSlot = (tokens: PushTokens = {}) =>
  SLOTS.find((slot) => !tokens[slot]) ??
  SLOTS[Math.floor(Math.random() * SLOTS.length)]!;

type DeviceState = {
  queued: readonly QueuedChange[];
  online: boolean;
  getsPush: boolean;
};

// The app writes these by itself, and nobody would miss them.
const HOUSEKEEPING = ['pushTokens', 'inboxSeenAt'];

/** What signing out now would cost, or null when it costs nothing. */
export function signOutWarning({ queued, online, getsPush }: DeviceState) {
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

const NAMED_APPS =
  /FBAN|FBAV|FB_IAB|Instagram|Viber|Line\/|MicroMessenger|musical_ly|BytedanceWebview|Telegram/i;

/** A chat app's own browser, in which Google refuses to sign anyone in. */
export function isInAppBrowser(userAgent: string): boolean {
  const androidWebView = userAgent.includes('; wv)');
  const iosWebView =
    /iPhone|iPad/.test(userAgent) && !userAgent.includes('Safari/');
  return androidWebView || iosWebView || NAMED_APPS.test(userAgent);
}
