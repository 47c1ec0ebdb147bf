import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst, showMenu } from '@/components/Dialogs';
import { FailedChanges } from '@/components/FailedChanges';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useFailedChanges } from '@/hooks/useQueue';
import { useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { groupsOf } from '@/lib/groups/refs';
import { seatRequestsBy } from '@/lib/guests/refs';
import { askToSignIn, heldPass } from '@/services/pass';
import { leaveDeletedAccount } from '@/services/signOut';
import { LegalLinks } from '../account/LegalLinks';
import { DraftBills, useDraftBills } from '../bills/BillList';
import { GroupList } from '../home/GroupList';
import { PlanSection } from '../home/PlanSection';
import { useAgenda } from '../home/useAgenda';
import { BalanceSummary } from '../money/BalanceSummary';
import { describeOpenMoney, useBalances } from '../money/useBalances';
import { AwaitedSeat } from './SeatRequests';

function useErasePass(openMoney: string[]) {
  const session = useSession();
  const command = useCommand('erasePass');
  async function erase() {
    const warning =
      openMoney.length > 0
        ? `Money is still open. ${openMoney.join('. ')}.\n\n`
        : '';
    const sure = await askFirst({
      title: 'Leave and erase your name?',
      message: `${warning}Your name, votes and RSVPs go from every group and bill. Amounts stay, under “former guest”, and this cancels no debt.`,
      yes: 'Erase',
      destructive: true,
    });
    if (!sure || !(await command.run({ confirmed: true })).ok) return;
    heldPass.set(null);
    await leaveDeletedAccount(session, 'Your name has been erased.');
  }
  return { erase, erasing: command.busy };
}

/** A guest's own plans, bills and balance. They have no other tab. */
export function GuestHomeScreen() {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const name = useSignal(heldPass)?.name;
  const groups = useLive(groupsOf(uid));
  const requests = useLive(seatRequestsBy(uid)).data ?? [];
  const agenda = useAgenda();
  const balances = useBalances();
  const drafts = useDraftBills();
  const failures = useFailedChanges();
  const { erase, erasing } = useErasePass(
    describeOpenMoney(balances.data ?? [], uid),
  );

  const unloaded =
    [groups, balances, drafts.state].find(({ status }) => status !== 'ready') ??
    agenda.unloaded;
  const waits = requests.some(({ state }) => state === 'asked');
  const isEmpty =
    !groups.data?.length && !balances.data?.length && drafts.rows.length === 0;
  const openMenu = () =>
    showMenu(name ?? 'Guest', [
      {
        label: 'My bills',
        icon: 'receipt-long',
        onPress: () => navigate('MyBills'),
      },
      {
        label: 'Leave and erase my name',
        icon: 'delete-forever',
        destructive: true,
        onPress: erase,
      },
    ]);

  if (erasing)
    return (
      <Screen tab title="Erasing…">
        <Skeleton />
      </Screen>
    );
  return (
    <Screen
      tab
      title="Salusalo"
      subtitle={name ? `Guest · ${name}` : 'Guest'}
      actions={
        <IconButton icon="more-vert" label="Guest menu" onPress={openMenu} />
      }
    >
      <FailedChanges failures={failures} />
      {requests.map((request) => (
        <AwaitedSeat key={request.id} request={request} />
      ))}
      {!!balances.data?.length && <BalanceSummary balances={balances.data} />}
      <DraftBills {...drafts} />
      <PlanSection
        urgent
        title={agenda.waitingCount > 0 ? 'Needs you' : 'Answered'}
        plans={agenda.first}
        groups={groups.data ?? []}
      />
      <PlanSection
        title="Your plans"
        plans={[...agenda.upcoming, ...agenda.voting]}
        groups={groups.data ?? []}
      />
      {!!groups.data?.length && <GroupList groups={groups.data} />}
      {unloaded && unloaded.status !== 'ready' && (
        <Unloaded state={unloaded} what="your plans and bills" cards={1} />
      )}
      {isEmpty && !unloaded && !waits && (
        <StatePanel
          icon="restaurant"
          title="Nothing needs you"
          message="Open a plan’s or a bill’s link from your chat, and it shows up here."
        />
      )}
      <Card>
        <Text variant="strong">Keep your seat</Text>
        <Text variant="secondary" color="muted">
          Only this device knows you, and a chat app’s browser can forget. An
          account works on any phone, and gets reminders.
        </Text>
        <Button
          small
          kind="tinted"
          icon="login"
          label="Sign in"
          onPress={() => askToSignIn('to keep your seat')}
        />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
