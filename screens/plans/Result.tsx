import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Decision, Plan } from '@/lib/plans/plan';
import { explainDecision, finalTallies } from '@/lib/plans/result';
import { mostVotes } from '@/lib/plans/voting';
import { countOf } from '@/lib/text';
import { formatWhen } from '@/lib/time';
import { colors, space } from '@/theme';
import { TallyBar } from './TallyBar';

export function PlaceAndTime({
  overline,
  restaurant,
  startsAt,
}: Pick<Decision, 'restaurant' | 'startsAt'> & { overline: string }) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="mint">
        {overline}
      </Text>
      <Text role="heading" aria-level={2} variant="display">
        {restaurant.name}
      </Text>
      {restaurant.listing && (
        <Text color="muted">{restaurant.listing.area}</Text>
      )}
      <Text variant="heading" color="mint">
        {formatWhen(startsAt)}
      </Text>
    </Column>
  );
}

type Props = {
  plan: Plan;
  decision: Decision;
  /** The sentence has been said already, as in a notice. */
  brief?: boolean;
  /** How many tallies show before it is opened. */
  peek?: number;
};

/** One sentence, which opens into the final tallies. */
export function HowDecided({ plan, decision, brief, peek = 0 }: Props) {
  const [open, setOpen] = useState(false);
  const tallies = finalTallies(plan, decision);
  const shown = tallies.filter(
    ({ id, votes }) => votes > 0 || id === decision.optionId,
  );
  const unvoted = tallies.length - shown.length;
  const sentence = (
    <Text variant="secondary" color="muted" grow style={styles.sentence}>
      {brief ? 'How the group voted' : explainDecision(plan, decision)}
    </Text>
  );
  return (
    <Column>
      {tallies.length <= peek ? (
        <Row>{sentence}</Row>
      ) : (
        <Touchable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.summary}
        >
          {sentence}
          <Text variant="label" color="sky">
            Tallies
          </Text>
          <Icon
            name={open ? 'expand-less' : 'expand-more'}
            color={colors.sky}
          />
        </Touchable>
      )}
      {shown.slice(0, open ? undefined : peek).map((tally) => (
        <TallyBar
          key={tally.id}
          tally={tally}
          most={mostVotes(tallies)}
          starred={tally.id === decision.optionId}
          passed={tally.date.startsAt <= decision.decidedAt}
        />
      ))}
      {open && unvoted > 0 && (
        <Text variant="secondary" color="muted">
          {countOf(unvoted, 'other option')} had no votes.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  sentence: { paddingRight: space.md },
});
