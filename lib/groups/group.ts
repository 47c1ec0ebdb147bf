import { z } from 'zod/v3';
import { instant } from '../stored';
import { countOf } from '../text';
import { tellApart } from './names';

export const GROUP_TYPES = ['friends', 'family', 'office'] as const;
export type GroupType = (typeof GROUP_TYPES)[number];

export const GROUP_TYPE_LABELS: Record<GroupType, string> = {
  friends: 'Friends',
  family: 'Family',
  office: 'Office',
};

export const describeGroup = (type: GroupType, memberCount: number) =>
  `${GROUP_TYPE_LABELS[type]} · ${countOf(memberCount, 'member')}`;

export const FORMER_MEMBER = 'former member';

const memberSchema = z.object({
  name: z.string(),
  role: z.enum(['organizer', 'member']),
  joinedAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

export const groupSchema = z.object({
  name: z.string(),
  type: z.enum(GROUP_TYPES),
  /** In join order. The rules and queries read this list. */
  memberIds: z.array(z.string()),
  members: z.record(memberSchema),
  invite: z.object({ code: z.string(), token: z.string() }),
  createdBy: z.string(),
  createdAt: instant,
});
export type Group = z.infer<typeof groupSchema>;

export type Roster = Pick<Group, 'memberIds' | 'members'>;

const shownNames = new WeakMap<Roster, Map<string, string>>();

function namesIn(group: Roster): Map<string, string> {
  const names =
    shownNames.get(group) ??
    tellApart(
      group.memberIds.map((id) => ({
        id,
        name: group.members[id]?.name ?? FORMER_MEMBER,
      })),
    );
  shownNames.set(group, names);
  return names;
}

/** The name to show, which no other member of the group shares. */
export function memberName(group: Roster, uid: string): string {
  return namesIn(group).get(uid) ?? FORMER_MEMBER;
}

/** In join order. */
export const membersOf = (group: Roster) =>
  [...namesIn(group)].map(([id, name]) => ({ id, name }));

export const organizesGroup = (group: Roster, uid: string) =>
  group.members[uid]?.role === 'organizer';

export function organizerFirst(group: Roster) {
  const members = membersOf(group);
  return [
    ...members.filter(({ id }) => organizesGroup(group, id)),
    ...members.filter(({ id }) => !organizesGroup(group, id)),
  ];
}
