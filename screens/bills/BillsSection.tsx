import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { billsOfGroup, billsOfPlan } from '@/lib/bills/refs';
import type { Group } from '@/lib/groups/group';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { BillRow } from './BillRow';

const PAGE = 5;

type Props = { group: WithId<Group>; plan?: WithId<Plan> };

/** An outing's bills or, with no plan, the group's recent ones. */
export function BillsSection({ group, plan }: Props) {
  const { navigate } = useNavigation();
  const [limit, setLimit] = useState(PAGE);
  const groupId = group.id;
  const bills = useLive(
    plan
      ? billsOfPlan({ groupId, planId: plan.id })
      : billsOfGroup(groupId, limit),
  );
  const newestFirst = [...(bills.data ?? [])].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const start = (mode: Bill['mode']) => () =>
    navigate('NewBill', { groupId, mode, ...(plan && { planId: plan.id }) });

  return (
    <Section title="Bills">
      {bills.status !== 'ready' && (
        <Unloaded state={bills} what="the bills" cards={1} />
      )}
      {newestFirst.length > 0 && (
        <List>
          {newestFirst.map((bill) => (
            <BillRow key={bill.id} bill={bill} />
          ))}
        </List>
      )}
      {!plan && newestFirst.length === limit && (
        <Button
          kind="link"
          label="Show more bills"
          onPress={() => setLimit(limit * 2)}
        />
      )}
      {plan && newestFirst.length > 0 && (
        <Text variant="secondary" color="muted">
          Dessert or drinks elsewhere? Add another bill.
        </Text>
      )}
      {plan ? (
        <Row>
          <Button
            grow
            kind="tinted"
            label="Split equally"
            onPress={start('equal')}
          />
          <Button
            grow
            kind="tinted"
            label="Split by item"
            onPress={start('itemized')}
          />
        </Row>
      ) : (
        <Button
          kind="tinted"
          icon="receipt-long"
          label="Split a bill"
          onPress={start('equal')}
        />
      )}
    </Section>
  );
}
