import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Decision, Plan } from '@/lib/plans/plan';
import { chosenIdOf, explainDecision, finalTallies } from '@/lib/plans/result';
import { mostVotes } from '@/lib/plans/voting';
import { countOf } from '@/lib/text';
import { space } from '@/theme';
import { TallyBar } from '../TallyBar';

type Props = { plan: Plan; decision: Decision };

function FinalTallies({ plan, decision }: Props) {
  const tallies = finalTallies(plan, decision);
  const chosenId = chosenIdOf(decision);
  const shown = tallies.filter(({ id, votes }) => votes > 0 || id === chosenId);
  const unvoted = tallies.length - shown.length;
  return (
    <Column style={styles.tallies}>
      <Text variant="secondary" color="muted">
        {explainDecision(plan, decision)}
        {decision.moved && ' The organizer has changed it since.'}
      </Text>
      {shown.map((tally) => (
        <TallyBar
          key={tally.id}
          tally={tally}
          most={mostVotes(tallies)}
          starred={tally.id === chosenId}
          passed={tally.date.startsAt <= decision.decidedAt}
        />
      ))}
      {unvoted > 0 && (
        <Text variant="secondary" color="muted">
          {countOf(unvoted, 'other option')} had no votes.
        </Text>
      )}
    </Column>
  );
}

/** The final tallies, folded away. A plan that began decided has none. */
export function HowDecided(props: Props) {
  const [open, setOpen] = useState(false);
  if (props.decision.how === 'set') return null;
  return (
    <Card flush>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
      >
        <Text variant="strong" grow>
          How the group voted
        </Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {open && <FinalTallies {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
  tallies: { padding: space.lg, paddingTop: 0 },
});
