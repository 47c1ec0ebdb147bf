/** Link paths of the screens that notices and invites lead to. */

export const groupPath = (groupId: string) => `/groups/${groupId}`;

export const planPath = ({
  groupId,
  planId,
}: {
  groupId: string;
  planId: string;
}) => `${groupPath(groupId)}/plans/${planId}`;

export const billPath = (billId: string) => `/bills/${billId}`;

/** What two people owe each other. */
export const balancePath = (pair: string) => `/balances/${pair}`;

/** Where an invite leads once its holder is in: a group's plan, or a bill. */
export type Landing = { group?: string; plan?: string; bill?: string };

export const LANDING_KEYS = ['group', 'plan', 'bill'] as const;

const INVITES = '/j/';

export const isInvitePath = (path: string) => path.startsWith(INVITES);

export function invitePath(token: string, landing: Landing = {}): string {
  const query = LANDING_KEYS.filter((key) => landing[key])
    .map((key) => `${key}=${landing[key]}`)
    .join('&');
  return INVITES + token + (query && `?${query}`);
}

export const APP_SCHEME = 'salusalo';

/** Links under these open the installed app. Any other page stays in the browser. */
export const APP_LINK_PREFIXES = [INVITES, '/groups/', '/bills/', '/balances/'];

const ORIGIN = new RegExp(`^(https?://[^/]+/|${APP_SCHEME}:/+)`);

/** The path and query of an app link or a scheme link, or null for any other address. */
export function appLinkPath(url: string): string | null {
  const path = url.replace(ORIGIN, '/').replace(/#.*/, '');
  return APP_LINK_PREFIXES.some((prefix) => path.startsWith(prefix))
    ? path
    : null;
}
