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

/** An open plan lists its group's members, so that one query finds all of a person's. */
export const planMembers: MigrationStep = {
  to: 2,
  name: 'plan-members',
  collection: 'plans',
  async migrate({ path, fields }, tx, raw) {
    if (!fields.open) return;
    const group = await raw.get(`groups/${fields.groupId}`);
    tx.update(
      { kind: 'doc', path },
      { memberIds: group?.fields.memberIds ?? [] },
    );
  },
};
