import { Avatar, type Person } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { useSession } from '@/hooks/useSession';
import { organizesGroup, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { formatManila } from '@/lib/time';
import { colors } from '@/theme';
import { useMemberMenu } from './useMemberMenu';

type Props = { group: WithId<Group>; member: Person };

export function MemberRow({ group, member }: Props) {
  const { uid } = useSession();
  const menu = useMemberMenu(group, member.id);
  const joinedAt = group.members[member.id]?.joinedAt ?? group.createdAt;
  const joined = `Joined ${formatManila(joinedAt, 'd MMM yyyy')}`;
  return (
    <ListRow
      title={member.name}
      hint={member.id === uid ? 'You' : joined}
      leading={<Avatar person={member} />}
      trailing={
        organizesGroup(group, member.id) ? (
          <Pill label="Organizer" tone="orange" />
        ) : (
          organizesGroup(group, uid) && (
            <IconButton
              icon={menu.busy ? 'hourglass-top' : 'more-horiz'}
              color={colors.muted}
              label={`Manage ${member.name}`}
              disabled={menu.busy}
              onPress={menu.open}
            />
          )
        )
      }
    />
  );
}
