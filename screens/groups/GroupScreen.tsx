import { useDeferredValue, useState } from 'react';
import { Button } from '@/components/Button';
import { showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { describeGroup, organizesGroup } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { seatsOfferedInGroup } from '@/lib/guests/seats';
import { allOf } from '@/lib/loadable';
import { BillsSection } from '../bills/BillsSection';
import { GuestsSection } from '../guests/GuestsSection';
import { OneOfThese } from '../guests/OneOfThese';
import { SeatRequests } from '../guests/SeatRequests';
import { GroupMoney } from '../money/GroupMoney';
import { describeOpenMoney, useBalances } from '../money/useBalances';
import type { ScreenProps } from '../routes';
import { RenameGroupSheet } from './groupForm';
import { ActivePlans, PastOutings } from './GroupPlans';
import { InviteStrip } from './InviteStrip';
import { MembersSection } from './MembersSection';
import { useLeaveGroup } from './useLeaveGroup';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { groupId } = route.params;
  const { uid } = useSession();
  const isGuest = useIsGuest();
  const now = useNow();
  const loaded = allOf({ group: useLive(groupDoc(groupId)) });
  const balances = useBalances(groupId).data ?? [];
  const { leave, leaving } = useLeaveGroup();
  const [renaming, setRenaming] = useState(false);
  // A first render starts the reads that the top of the screen waits for, so the rest keeps out of it.
  const showsRest = useDeferredValue(true, false);
  if (leaving)
    return (
      <Screen title="Leaving…">
        <Skeleton />
      </Screen>
    );
  if (loaded.status !== 'ready')
    return (
      <Screen title="Group">
        <Unloaded state={loaded} what="this group" />
      </Screen>
    );

  const { group } = loaded.data;
  const openMenu = () =>
    showMenu(group.name, [
      organizesGroup(group, uid) && {
        label: 'Rename group',
        icon: 'edit',
        onPress: () => setRenaming(true),
      },
      !isGuest && {
        label: 'Invite people',
        icon: 'person-add',
        onPress: () => navigation.navigate('Invite', { groupId }),
      },
      {
        label: 'Members',
        icon: 'groups',
        onPress: () => navigation.navigate('Members', { groupId }),
      },
      {
        label: 'Leave group',
        icon: 'logout',
        destructive: true,
        onPress: () => leave(group, describeOpenMoney(balances, uid)),
      },
    ]);
  return (
    <Screen
      title={group.name}
      subtitle={describeGroup(group.type, group.memberIds.length)}
      actions={
        <IconButton icon="more-vert" label="Group menu" onPress={openMenu} />
      }
      footer={
        <Button
          label="New plan"
          icon="add"
          onPress={() => navigation.navigate('NewPlan', { groupId })}
        />
      }
    >
      {!isGuest && <InviteStrip group={group} />}
      <SeatRequests scopeId={groupId} />
      <OneOfThese
        scope={{ kind: 'group', id: groupId }}
        seats={seatsOfferedInGroup(group, uid, now)}
      />
      <GroupMoney group={group} balances={balances} />
      <ActivePlans groupId={groupId} />
      <BillsSection group={group} />
      {showsRest && (
        <>
          <MembersSection group={group} />
          <GuestsSection group={group} />
          <PastOutings groupId={groupId} />
        </>
      )}
      {renaming && (
        <RenameGroupSheet group={group} onClose={() => setRenaming(false)} />
      )}
    </Screen>
  );
}
