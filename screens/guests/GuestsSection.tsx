import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { ListRow, PlainList } from '@/components/List';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useIsGuest, useSession } from '@/hooks/useSession';
import {
  memberName,
  organizesGroup,
  type Group,
  type Guest,
} from '@/lib/groups/group';
import { seatsOfGroup } from '@/lib/guests/seats';
import type { WithId } from '@/lib/refs';
import { colors } from '@/theme';
import { toastDone } from '@/utils/toasts';
import { GuestSheet } from './GuestSheet';
import { useSeatMenu } from './useSeatMenu';

const AT_FIRST = 8;

function describe(
  group: Group,
  { uid: holder, hostId, coveredBy, portion }: Guest,
  uid: string,
) {
  if (holder === uid) return 'You';
  return [
    hostId ? `Guest of ${memberName(group, hostId)}` : 'Guest',
    holder && 'On their own phone',
    portion < 1 && 'Half portion',
    coveredBy && `${memberName(group, coveredBy)} pays`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function GuestsSection({ group }: { group: WithId<Group> }) {
  const { uid } = useSession();
  const isGuest = useIsGuest();
  const organizes = organizesGroup(group, uid);
  const [editing, setEditing] = useState<{ guest?: Guest } | null>(null);
  const [limit, setLimit] = useState(AT_FIRST);
  const seatItems = useSeatMenu(
    { kind: 'group', id: group.id },
    seatsOfGroup(group),
    organizes,
  );
  const removal = useCommand('removeGuest');

  async function remove({ id, name, uid: holder }: Guest) {
    const sure = await askFirst({
      title: `Remove ${name}?`,
      message: holder
        ? 'They lose the group, their votes and their RSVPs, and stay on their bills. The invite code and link change, so the old ones stop working for everyone.'
        : 'New plans and bills stop offering them. They stay on those that they are on.',
      yes: 'Remove',
      destructive: true,
    });
    if (sure && (await removal.run({ groupId: group.id, guestId: id })).ok)
      toastDone(`Removed ${name}.`);
  }

  const openMenu = (guest: Guest) =>
    showMenu(guest.name, [
      (organizes || guest.hostId === uid) && {
        label: 'Edit guest',
        hint: 'Name, who pays and portion',
        icon: 'edit',
        onPress: () => setEditing({ guest }),
      },
      ...seatItems(guest),
      (organizes || (guest.hostId === uid && !guest.uid)) && {
        label: 'Remove from group',
        icon: 'person-remove',
        destructive: true,
        onPress: () => remove(guest),
      },
    ]);

  const { guests } = group;
  return (
    <Section
      title="Guests"
      action={
        !isGuest && (
          <Button
            kind="link"
            label="Add a guest"
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {guests.length === 0 ? (
        <Text variant="secondary" color="muted">
          Lola, the kids, a regular plus-one. Add them once, and plans and bills
          offer them.
        </Text>
      ) : (
        <PlainList>
          {guests.slice(0, limit).map((guest) => (
            <ListRow
              key={guest.id}
              title={guest.name}
              hint={describe(group, guest, uid)}
              leading={
                <Avatar person={{ ...guest, id: guest.uid ?? guest.id }} />
              }
              trailing={
                guest.uid !== uid && (
                  <IconButton
                    icon="more-horiz"
                    color={colors.muted}
                    label={`Manage ${guest.name}`}
                    onPress={() => openMenu(guest)}
                  />
                )
              }
            />
          ))}
          {guests.length > limit && (
            <ListRow
              title={`See all ${guests.length}`}
              color="sky"
              trailing={null}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </PlainList>
      )}
      {editing && (
        <GuestSheet
          group={group}
          {...editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
