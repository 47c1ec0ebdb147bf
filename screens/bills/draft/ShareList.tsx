import { Avatar } from '@/components/Avatar';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import type { Bill } from '@/lib/bills/bill';
import { coverChains } from '@/lib/bills/covering';
import { dinersOf } from '@/lib/bills/seats';
import type { Shares } from '@/lib/bills/split';
import { namesOf, traitsOf } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';

/** One row for each share. A covered diner is named in the row of whoever pays for them. */
export function ShareList({ bill, shares }: { bill: Bill; shares: Shares }) {
  const diners = dinersOf(bill);
  const chains = coverChains(diners);
  return (
    <List>
      {diners.map((diner) => {
        const amount = shares[diner.id];
        if (amount === undefined) return null;
        const covered = diners.filter(
          ({ id }) => id !== diner.id && chains?.get(id)?.at(-1) === diner.id,
        );
        const notes = traitsOf(bill, diner);
        if (covered.length > 0) notes.push(`With ${namesOf(covered)}`);
        return (
          <ListRow
            key={diner.id}
            leading={<Avatar person={diner} size={32} />}
            title={diner.name}
            hint={notes.join(' · ')}
            trailing={
              <Text variant="strong" figures testID={`preview-${diner.id}`}>
                {formatPesos(amount)}
              </Text>
            }
          />
        );
      })}
    </List>
  );
}
