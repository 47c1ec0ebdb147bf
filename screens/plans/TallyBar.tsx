import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatVotes } from '@/lib/plans/result';
import type { Tally } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { colors, radius, tones } from '@/theme';

type Props = {
  tally: Tally;
  /** The tally that fills the bar. */
  most: number;
  /** Leading, or chosen. */
  starred?: boolean;
  passed?: boolean;
};

export function TallyBar({
  tally: { restaurant, date, votes },
  most,
  starred,
  passed,
}: Props) {
  return (
    <Column gap="xs">
      <Column gap="none">
        <Row gap="xs">
          {starred && <Icon name="star" size={16} color={colors.star} />}
          <Text variant="label" grow>
            {restaurant.name}
          </Text>
          <Text variant="label" color={starred ? 'mint' : 'muted'} figures>
            {formatVotes(votes)}
          </Text>
        </Row>
        <Text variant="secondary" color="muted">
          {formatWhen(date.startsAt)}
          {passed && ' (passed)'}
        </Text>
      </Column>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            starred && styles.starred,
            { width: `${votes && (100 * votes) / most}%` },
          ]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.wash },
  bar: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: tones.mint.edge,
  },
  starred: { backgroundColor: colors.mint },
});
