import { StyleSheet, View } from 'react-native';
import { Avatar, AvatarStack } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { useFirstRows } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/hooks/useSession';
import type { Person } from '@/lib/ledger/balances';
import type { Nets, Transfer } from '@/lib/ledger/transfers';
import { formatPesos } from '@/lib/money';
import { colors, radius, space } from '@/theme';
import { Figure } from './Figure';
import { LeadPanel } from './Lead';

// A large group can have thousands of pairs.
const PAGE = 20;

type NetBarsProps = {
  nets: Nets;
  people: Map<string, Person>;
  onOpen(person: Person): void;
};

/** What each person gets or owes in all, as bars to either side of zero. */
export function NetBars({ nets, people, onOpen }: NetBarsProps) {
  const { uid } = useSession();
  const widest = Math.max(1, ...[...nets.values()].map(Math.abs));
  const { rows, more } = useFirstRows(
    [...people.values()]
      .filter(({ id }) => nets.has(id))
      .map((person) => ({ person, net: nets.get(person.id) ?? 0 }))
      .sort((a, b) => b.net - a.net),
    PAGE,
  );
  return (
    <LeadPanel flush tone="neutral">
      <View style={styles.rows}>
        {rows.map(({ person, net }) => {
          const color = net > 0 ? 'mint' : 'amber';
          const width = (50 * Math.abs(net)) / widest;
          const bar = {
            width: `${width}%`,
            marginLeft: `${net > 0 ? 50 : 50 - width}%`,
            backgroundColor: colors[color],
          } as const;
          return (
            <Touchable
              key={person.id}
              onPress={() => onOpen(person)}
              style={styles.row}
            >
              <Avatar person={person} size={32} />
              <Column gap="xs" grow>
                <Row spread wrap gap="xs">
                  <Text variant="label">
                    {person.uid === uid ? 'You' : person.name}
                  </Text>
                  <Text variant="label" figures color={color}>
                    {`${formatPesos(Math.abs(net))} ${net > 0 ? 'to get' : 'to pay'}`}
                  </Text>
                </Row>
                <View style={styles.track}>
                  <View style={[styles.bar, bar]} />
                </View>
              </Column>
            </Touchable>
          );
        })}
        {more}
      </View>
    </LeadPanel>
  );
}

type TransferListProps = {
  transfers: Transfer[];
  people: Map<string, Person>;
  onOpen?(transfer: Transfer): void;
};

/** Who pays whom, with the reader's own first. */
export function TransferList({ transfers, people, onOpen }: TransferListProps) {
  const { uid } = useSession();
  const toneOf = ({ from, to }: Transfer) =>
    from === uid ? 'amber' : to === uid ? 'mint' : undefined;
  const { rows, more } = useFirstRows(
    [...transfers].sort(
      (a, b) => +!toneOf(a) - +!toneOf(b) || b.amount - a.amount,
    ),
    PAGE,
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

const styles = StyleSheet.create({
  rows: { paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  track: { borderRadius: radius.round, backgroundColor: colors.wash },
  bar: { height: 6, borderRadius: radius.round },
});
