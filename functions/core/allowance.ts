import ipaddr from 'ipaddr.js';
import { refuse } from '@/lib/refusal';
import { HOUR, type Instant } from '@/lib/time';
import { counterDoc } from './refs';
import { sha256 } from './sha256';
import type { Tx } from './store';

type Allowance = { key: string; perHour: number; refusal: string };

/**
 * Refuses when the last hour's allowance is used up. Otherwise returns the
 * write that spends one use, to call once the transaction's reads are done.
 */
export async function checkAllowance(
  tx: Tx,
  now: Instant,
  { key, perHour, refusal }: Allowance,
) {
  const counter = counterDoc(sha256(key));
  const uses = ((await tx.get(counter))?.uses ?? []).filter(
    (at) => at > now - HOUR,
  );
  if (uses.length >= perHour) refuse('resource-exhausted', refusal);
  return () =>
    tx.set(counter, { uses: [...uses, now], expiresAt: new Date(now + HOUR) });
}

/** Who to count a request against. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(forwardedFor = ''): string {
  // Google's front end adds the last entry. A caller can write the others.
  const last = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(last)) return 'unknown';
  return ipaddr.process(last).toByteArray().slice(0, 8).join('.');
}
