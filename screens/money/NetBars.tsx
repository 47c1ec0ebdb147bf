import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/hooks/useSession';
import type { Person } from '@/lib/ledger/balances';
import type { Nets } from '@/lib/ledger/transfers';
import { formatPesos } from '@/lib/money';
import { colors, radius, space } from '@/theme';
import { LeadPanel } from './Lead';
import { useFirstRows } from './useFirstRows';

type Props = {
  nets: Nets;
  people: Map<string, Person>;
  onOpen(person: Person): void;
};

/** What each person gets or owes in all, as bars to either side of zero. */
export function NetBars({ nets, people, onOpen }: Props) {
  const { uid } = useSession();
  const widest = Math.max(1, ...[...nets.values()].map(Math.abs));
  const { rows, more } = useFirstRows(
    [...people.values()]
      .filter(({ id }) => nets.has(id))
      .map((person) => ({ person, net: nets.get(person.id) ?? 0 }))
      .sort((a, b) => b.net - a.net),
  );
  return (
    <LeadPanel flush tone="neutral">
      <View style={styles.rows}>
        {rows.map(({ person, net }) => {
          const color = net > 0 ? 'mint' : net < 0 ? 'amber' : 'muted';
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
                    {net === 0
                      ? 'even'
                      : `${formatPesos(Math.abs(net))} ${net > 0 ? 'to get' : 'to pay'}`}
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
