import { inviteSchema } from '@/lib/groups/invite';
import { inviteOf } from '@/lib/groups/refs';
import type { MigrationStep } from './step';

/** Guests read a group's document, so its invite moves to one that only members can read. */
export const invitesApart: MigrationStep = {
  to: 2,
  name: 'invites-apart',
  collection: 'groups',
  async migrate({ id, fields }, tx) {
    const { data: invite } = inviteSchema.safeParse(fields.invite);
    if (invite) tx.set(inviteOf(id), invite);
  },
};
