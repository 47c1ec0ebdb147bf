import { invitePath, type Landing } from '../paths';
import type { InviteSecrets } from './invite';

type Group = { name: string; invite: InviteSecrets };

// One line with the link last, so that a paste cannot run other words into it.

export const inviteMessage = (publicUrl: string, { name, invite }: Group) =>
  `Join “${name}” on Salusalo with code ${invite.code}, or tap ${publicUrl}${invitePath(invite.token)}`;

/** Shares a plan or a bill, with members and newcomers alike. */
export const landingMessage = (
  publicUrl: string,
  { invite }: Group,
  title: string,
  landing: Landing,
) =>
  `Open “${title}” on Salusalo: ${publicUrl}${invitePath(invite.token, landing)}`;

/** Whatever a group or plan is called, its name is never the invite. */
export const withoutSharedNames = (text: string) =>
  text.replace(/[“"].{0,80}[”"] on Salusalo/gu, ' ');
