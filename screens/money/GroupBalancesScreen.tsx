import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { balancesText, describeLeftOut } from '@/lib/exports/chatText';
import type { Group } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import {
  netDueFrom,
  peopleIn,
  transfersDue,
  type Person,
} from '@/lib/ledger/balances';
import {
  counterpartOn,
  dueFromPerson,
  nameOfSeat,
  oldestFirst,
  pairOf,
  personIdOf,
  SIDES,
  type Debt,
} from '@/lib/ledger/debt';
import { openDebtsOfGroup } from '@/lib/ledger/refs';
import { previewSettleUp, type SettleUpPreview } from '@/lib/ledger/settleUp';
import { netsOf, type Transfer } from '@/lib/ledger/transfers';
import { allOf } from '@/lib/loadable';
import { groupPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { formatDay } from '@/lib/time';
import type { ScreenProps } from '../routes';
import { ChatSheet, CsvSheet } from './ExportSheets';
import { NetBars, TransferList } from './GroupLists';
import { SettleGroupSheet, SettleUpNote } from './SettleGroup';
import { StatementRows } from './StatementRows';

/** One person's debts, with everyone or within one pair. */
type Breakdown = { person: Person; pair?: string };

type BreakdownProps = Breakdown & { debts: Debt[]; onClose(): void };

function BreakdownSheet({ person, pair, debts, onClose }: BreakdownProps) {
  const theirs = oldestFirst(debts).filter(
    (debt) =>
      (!pair || debt.pair === pair) &&
      SIDES.some((side) => personIdOf(debt[side]) === person.id) &&
      !debt.disputedBy &&
      dueFromPerson(debt, person.id) !== 0,
  );
  const due = netDueFrom(theirs, person.id);
  const sign = due < 0 ? -1 : 1;
  const rows = theirs.map((debt) => {
    const amount = dueFromPerson(debt, person.id);
    const other = nameOfSeat(counterpartOn(debt, person.id));
    return {
      label: debt.title,
      detail: `${formatDay(debt.date)} · ${amount > 0 ? 'to' : 'from'} ${other}`,
      amount: sign * amount,
    };
  });
  const total = { label: due < 0 ? 'To get' : 'To pay', amount: sign * due };
  return (
    <Sheet title={person.name} onClose={onClose}>
      <StatementRows rows={[...rows, { ...total, sum: true }]} />
    </Sheet>
  );
}

function Balances({ group, debts }: { group: WithId<Group>; debts: Debt[] }) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const [sheet, setSheet] = useState<'chat' | 'export'>();
  const [breakdown, setBreakdown] = useState<Breakdown>();
  const [previewed, setPreviewed] = useState<SettleUpPreview>();
  const { people, transfers, preview } = useMemo(
    () => ({
      people: peopleIn(debts),
      transfers: transfersDue(debts),
      preview: previewSettleUp(debts, group.memberIds),
    }),
    [debts, group.memberIds],
  );
  const nets = netsOf(transfers);
  const leftOut = describeLeftOut(debts);
  const close = () => setSheet(undefined);

  function openTransfer({ from, to }: Transfer) {
    const [pair, person] = [pairOf(from, to), people.get(from)];
    if (debts.some((debt) => debt.pair === pair && debt.openFor.includes(uid)))
      navigate('Balance', { pair, groupId: group.id });
    else if (person) setBreakdown({ person, pair });
  }

  return (
    <Screen
      title="Balances"
      subtitle={group.name}
      footer={
        preview && (
          <Button
            icon="call-merge"
            label="Settle the group"
            onPress={() => setPreviewed(preview)}
          />
        )
      }
    >
      <SettleUpNote group={group} debts={debts} />
      {transfers.length > 0 ? (
        <>
          <NetBars
            nets={nets}
            people={people}
            onOpen={(person) => setBreakdown({ person })}
          />
          <Section title="Who pays whom">
            <TransferList
              transfers={transfers}
              people={people}
              onOpen={openTransfer}
            />
            {!!leftOut && (
              <Text variant="secondary" color="muted">
                {leftOut}
              </Text>
            )}
          </Section>
        </>
      ) : (
        <StatePanel
          icon="check-circle-outline"
          title="Nobody has anything to pay"
          message={leftOut || 'Once a bill is final, who pays whom shows here.'}
        />
      )}
      <List>
        <ListRow
          icon="forum"
          title="Share balances"
          hint="As text for the chat"
          onPress={() => setSheet('chat')}
        />
        <ListRow
          icon="table-view"
          title="Export"
          hint="Every bill and payment, as CSV"
          onPress={() => setSheet('export')}
        />
      </List>
      {sheet === 'chat' && (
        <ChatSheet
          title="Balances for the chat"
          text={balancesText(group.name, debts)}
          path={`${groupPath(group.id)}/balances`}
          owed={transfers.some(({ to }) => to === uid)}
          onClose={close}
        />
      )}
      {sheet === 'export' && <CsvSheet group={group} onClose={close} />}
      {breakdown && (
        <BreakdownSheet
          {...breakdown}
          debts={debts}
          onClose={() => setBreakdown(undefined)}
        />
      )}
      {previewed && (
        <SettleGroupSheet
          group={group}
          debts={debts}
          preview={previewed}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </Screen>
  );
}

export function GroupBalancesScreen({ route }: ScreenProps<'GroupBalances'>) {
  const { groupId } = route.params;
  const loaded = allOf({
    group: useLive(groupDoc(groupId)),
    debts: useLive(openDebtsOfGroup(groupId)),
  });
  return loaded.status === 'ready' ? (
    <Balances {...loaded.data} />
  ) : (
    <Screen title="Balances">
      <Unloaded state={loaded} what="this group" />
    </Screen>
  );
}
