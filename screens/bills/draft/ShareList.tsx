import { Avatar } from '@/components/Avatar';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { findDiner, type Bill, type Diner } from '@/lib/bills/bill';
import type { Shares } from '@/lib/bills/split';
import { describeGuest } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';

function describeDiner(bill: Bill, diner: Diner) {
  const coverer = findDiner(bill, diner.coveredBy);
  if (diner.treated) return 'Treated';
  if (coverer) return `Covered by ${coverer.name}`;
  return diner.guest ? describeGuest(bill, diner) : undefined;
}

export function ShareList({ bill, shares }: { bill: Bill; shares: Shares }) {
  return (
    <List>
      {bill.diners.map((diner) => {
        const amount = shares[diner.id];
        return (
          <ListRow
            key={diner.id}
            leading={<Avatar person={diner} size={32} />}
            title={diner.name}
            hint={describeDiner(bill, diner)}
            trailing={
              amount !== undefined && (
                <Text variant="strong" figures testID={`preview-${diner.id}`}>
                  {formatPesos(amount)}
                </Text>
              )
            }
          />
        );
      })}
    </List>
  );
}
