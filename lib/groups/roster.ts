import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import type { Instant } from '../time';
import { organizesGroup, type Member, type Roster } from './group';

export const GROUP_FULL = `This group is full. A group can have at most ${LIMITS.membersPerGroup} members.`;

export const isFull = (memberCount: number) =>
  memberCount >= LIMITS.membersPerGroup;

export const NOBODY: Roster = { memberIds: [], members: {} };

/** The first one in is the organizer. */
export function withMember(
  { memberIds, members }: Roster,
  uid: string,
  name: string,
  now: Instant,
): Roster {
  if (isFull(memberIds.length)) refuse('resource-exhausted', GROUP_FULL);
  const role = memberIds.length === 0 ? 'organizer' : 'member';
  // Racing requests commit out of order, and the times must agree with the list.
  const joinedAt = Math.max(
    now,
    ...Object.values(members).map((member) => member.joinedAt),
  );
  return {
    memberIds: [...memberIds, uid],
    members: { ...members, [uid]: { name, role, joinedAt } },
  };
}

export function withOrganizer(
  { memberIds, members }: Roster,
  uid: string,
): Roster {
  const withRoles = Object.entries(members).map(
    ([id, member]): [string, Member] => [
      id,
      { ...member, role: id === uid ? 'organizer' : 'member' },
    ],
  );
  return { memberIds, members: Object.fromEntries(withRoles) };
}

/** The longest-standing other member, who takes over whatever `uid` organizes. */
export const successorOf = (roster: Roster, uid: string) =>
  roster.memberIds.find((id) => id !== uid);

export function withoutMember(roster: Roster, uid: string): Roster {
  const rest = {
    memberIds: roster.memberIds.filter((id) => id !== uid),
    members: Object.fromEntries(
      Object.entries(roster.members).filter(([id]) => id !== uid),
    ),
  };
  const successor = successorOf(roster, uid);
  return successor && organizesGroup(roster, uid)
    ? withOrganizer(rest, successor)
    : rest;
}
