import type { Instant } from '../time';

export const GROUP_TYPES = ['friends', 'family', 'office'] as const;
export type GroupType = (typeof GROUP_TYPES)[number];

export const GROUP_TYPE_LABELS: Record<GroupType, string> = {
  friends: 'Friends',
  family: 'Family',
  office: 'Office',
};

export const FORMER_MEMBER = 'former member';

export type Member = {
  name: string;
  role: 'organizer' | 'member';
  joinedAt: Instant;
};

export type Group = {
  name: string;
  type: GroupType;
  /** In join order. The rules and queries read this list. */
  memberIds: string[];
  members: Record<string, Member>;
  invite: { code: string; token: string };
  createdBy: string;
  createdAt: Instant;
};

export function memberName(group: Group, uid: string): string {
  return group.members[uid]?.name ?? FORMER_MEMBER;
}
