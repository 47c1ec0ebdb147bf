import { z } from 'zod/v3';
import { command } from './command';
import type { Instant } from './time';

export const clockCommands = {
  readClock: command<{ now: Instant }>()(z.object({}), { open: true }),
};

type Reading = { askedAt: Instant; answeredAt: Instant; serverTime: Instant };

/**
 * How far the server's clock is ahead of a device's, at the least. The server read its
 * own somewhere between question and answer, so a slow answer never shifts a true clock.
 */
export const clockSkew = ({ askedAt, answeredAt, serverTime }: Reading) =>
  serverTime - Math.min(Math.max(serverTime, askedAt), answeredAt);
