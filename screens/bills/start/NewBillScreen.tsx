import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { billsOfPlan } from '@/lib/bills/refs';
import { expectedDiners, suggestTitle } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { rsvpsOf } from '@/lib/outings/refs';
import { planDoc } from '@/lib/plans/refs';
import type { ScreenProps } from '../../routes';
import { NewBillForm } from './NewBillForm';

export function NewBillScreen({ route, navigation }: ScreenProps<'NewBill'>) {
  const { groupId, planId = null, mode } = route.params;
  const now = useNow();
  const key = planId ? { groupId, planId } : null;
  const group = useLive(groupDoc(groupId));
  const outing = allOf({
    group,
    plan: useLive(key && planDoc(key)),
    rsvps: useLive(key && rsvpsOf(key)),
    bills: useLive(key && billsOfPlan(key)),
  });
  const loaded = key ? outing : allOf({ group });
  if (loaded.status !== 'ready')
    return (
      <Screen title="New bill">
        <Unloaded state={loaded} what="this group" />
      </Screen>
    );

  const { plan = null, rsvps = [], bills = [] } = outing.data ?? {};
  return (
    <NewBillForm
      navigation={navigation}
      group={loaded.data.group}
      planId={planId}
      mode={mode === 'itemized' ? mode : 'equal'}
      suggested={{
        title: suggestTitle(plan, bills.length, now),
        changes: expectedDiners(loaded.data.group, plan, rsvps),
        total: '',
      }}
    />
  );
}
