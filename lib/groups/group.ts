import { z } from 'zod/v3';
import { portionSchema } from '../bills/bill';
import { shownName } from '../guests/pass';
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

export const GROUP_ICONS = {
  friends: 'celebration',
  family: 'family-restroom',
  office: 'work',
} as const satisfies Record<GroupType, string>;

export const describeGroup = (type: GroupType, memberCount: number) =>
  `${GROUP_TYPE_LABELS[type]} · ${countOf(memberCount, 'member')}`;

export const FORMER_MEMBER = 'former member';

const memberSchema = z.object({
  name: z.string(),
  role: z.enum(['organizer', 'member']),
  joinedAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

/** Someone with no account, whom the group remembers. */
export const guestSchema = z.object({
  /** Also the id of their seat on the group's plans and bills. */
  id: z.string(),
  name: z.string(),
  /** The pass that holds the seat, if any. */
  uid: z.string().nullable(),
  /** The member who typed them in. */
  hostId: z.string().nullable(),
  /** The member who usually pays for them. */
  coveredBy: z.string().nullable(),
  portion: portionSchema,
});
export type Guest = z.infer<typeof guestSchema>;

export const groupSchema = z.object({
  name: z.string(),
  type: z.enum(GROUP_TYPES),
  /** In join order. The rules and queries read this list. */
  memberIds: z.array(z.string()),
  members: z.record(memberSchema),
  guests: z.array(guestSchema).default([]),
  /** The passes among them. The rules and queries read this list. */
  guestIds: z.array(z.string()).default([]),
  /** The invite admits only accounts. */
  guestsOff: z.boolean().optional(),
  createdBy: z.string(),
  createdAt: instant,
});
export type Group = z.infer<typeof groupSchema>;

export type Roster = Pick<Group, 'memberIds' | 'members'> &
  Partial<Pick<Group, 'guests'>>;

const shownNames = new WeakMap<Roster, Map<string, string>>();

function namesIn(group: Roster): Map<string, string> {
  const names =
    shownNames.get(group) ??
    tellApart([
      ...group.memberIds.map((id) => ({
        id,
        name: group.members[id]?.name ?? FORMER_MEMBER,
      })),
      ...(group.guests ?? []).flatMap(({ uid, name }) =>
        uid ? { id: uid, name: shownName(name, uid) } : [],
      ),
    ]);
  shownNames.set(group, names);
  return names;
}

/** The name to show, which nobody else in the group shares. A guest's says that they are one. */
export function memberName(group: Roster, uid: string): string {
  return namesIn(group).get(uid) ?? FORMER_MEMBER;
}

/** In join order. */
export const membersOf = (group: Roster) =>
  group.memberIds.map((id) => ({ id, name: memberName(group, id) }));

export const organizesGroup = (group: Roster, uid: string) =>
  group.members[uid]?.role === 'organizer';

export const organizerOf = (group: Roster) =>
  group.memberIds.find((uid) => organizesGroup(group, uid)) ?? '';

export function organizerFirst(group: Roster) {
  const members = membersOf(group);
  return [
    ...members.filter(({ id }) => organizesGroup(group, id)),
    ...members.filter(({ id }) => !organizesGroup(group, id)),
  ];
}
