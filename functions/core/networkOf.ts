import ipaddr from 'ipaddr.js';

/** Who to count a request against. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(forwardedFor = ''): string {
  // Google's front end adds the last entry. A caller can write the others.
  const last = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(last)) return 'unknown';
  return ipaddr.process(last).toByteArray().slice(0, 8).join('.');
}
