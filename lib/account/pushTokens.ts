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
