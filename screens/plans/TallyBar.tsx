import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { formatVotes } from '@/lib/plans/result';
import type { Tally } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { colors, tones } from '@/theme';
import { ClosedNote } from './place/PlaceFacts';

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
        </Row>
        <Row wrap spread gap="xs">
          <Text variant="secondary" color="muted">
            {formatWhen(date.startsAt)}
            {passed && ' (passed)'}
          </Text>
          <Text variant="label" color={starred ? 'mint' : 'muted'} figures>
            {formatVotes(votes)}
          </Text>
        </Row>
        <ClosedNote place={restaurant} at={date.startsAt} />
      </Column>
      <Meter
        value={votes}
        of={most}
        color={tones.mint[starred ? 'solid' : 'edge']}
      />
    </Column>
  );
}
