import { AvatarStack } from '@/components/Avatar';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Person } from '@/lib/ledger/balances';
import type { Transfer } from '@/lib/ledger/transfers';
import { formatPesos } from '@/lib/money';
import { Figure } from './Figure';
import { useFirstRows } from './useFirstRows';

type Props = {
  transfers: Transfer[];
  people: Map<string, Person>;
  onOpen?(transfer: Transfer): void;
};

/** Who pays whom, with the reader's own first. */
export function TransferList({ transfers, people, onOpen }: Props) {
  const { uid } = useSession();
  const toneOf = ({ from, to }: Transfer) =>
    from === uid ? 'amber' : to === uid ? 'mint' : undefined;
  const { rows, more } = useFirstRows(
    [...transfers].sort(
      (a, b) => +!toneOf(a) - +!toneOf(b) || b.amount - a.amount,
    ),
  );
  return (
    <List>
      {rows.map((transfer) => {
        const [from, to] = [people.get(transfer.from), people.get(transfer.to)];
        if (!from || !to) return null;
        const tone = toneOf(transfer);
        return (
          <ListRow
            key={`${from.id} ${to.id}`}
            leading={<AvatarStack people={[from, to]} />}
            title={`${from.id === uid ? 'You pay' : `${from.name} pays`} ${to.id === uid ? 'you' : to.name}`}
            onPress={onOpen && (() => onOpen(transfer))}
            trailing={
              onOpen ? (
                <Figure amount={transfer.amount} tone={tone} />
              ) : (
                <Text variant="strong" figures color={tone}>
                  {formatPesos(transfer.amount)}
                </Text>
              )
            }
          />
        );
      })}
      {more}
    </List>
  );
}
