import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import { countOf } from '@/lib/text';
import { DraftBills } from '../bills/DraftBills';
import { InboxButton } from '../notices/InboxButton';
import { DebtSummary } from '../settle/DebtSummary';
import { useOpenMoney } from '../settle/useOpenMoney';
import { AgendaSections } from './AgendaSections';
import { GroupList } from './GroupList';
import { useAgenda, type Agenda } from './useAgenda';
import { Welcome } from './Welcome';

function summaryOf({ waitingCount, upcoming }: Agenda) {
  if (waitingCount > 0)
    return countOf(waitingCount, 'plan needs you', 'plans need you');
  if (upcoming.length > 0)
    return `${countOf(upcoming.length, 'outing')} coming up`;
  return undefined;
}

export function HomeScreen() {
  const loaded = useLive(groupsOf(useSession().uid));
  const groups = [...(loaded.data ?? [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const agenda = useAgenda(groups);
  const money = useOpenMoney().data;
  const hasGroups = groups.length > 0;
  // Debts outlive the groups that they came from.
  const showsMoney = hasGroups || !!(money?.youOwe || money?.owedToYou);
  return (
    <Screen
      tab
      title="Salusalo"
      subtitle={summaryOf(agenda)}
      actions={<InboxButton />}
    >
      <DraftBills />
      {hasGroups && <AgendaSections agenda={agenda} groups={groups} />}
      {showsMoney && <DebtSummary />}
      {loaded.status !== 'ready' ? (
        <Unloaded state={loaded} what="your groups" />
      ) : hasGroups ? (
        <GroupList groups={groups} />
      ) : (
        <Welcome />
      )}
    </Screen>
  );
}
