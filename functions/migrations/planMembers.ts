import type { MigrationStep } from './step';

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
