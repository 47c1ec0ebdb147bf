import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { keyOfPlan } from '@/lib/plans/plan';
import { explainWin } from '@/lib/plans/result';
import { isAhead, mostVotes, rankOptions } from '@/lib/plans/voting';
import { countOf } from '@/lib/text';
import { formatWhen } from '@/lib/time';
import { space } from '@/theme';
import { haptics } from '@/utils/haptics';
import { useVotes, type PlanView } from '../planView';
import { PickButton } from './PickButton';
import { ClosedNote, PlaceThumb } from '../place/PlaceFacts';
import { TallyBar } from '../TallyBar';

type Props = { view: PlanView; onClose(): void };

export function PickSheet({ view, onClose }: Props) {
  const { options, leader } = useVotes(view);
  const ahead = rankOptions(options, view.now).filter((option) =>
    isAhead(option, view.now),
  );
  return (
    <Sheet title="Pick an option" onClose={onClose}>
      {ahead.length === 0 ? (
        <Banner
          tone="amber"
          message="Every date has passed. Add a new date, then pick."
        />
      ) : (
        <>
          {!leader && (
            <Text color="muted">
              None of these has a vote, so the choice is yours.
            </Text>
          )}
          <List>
            {ahead.map((option) => (
              <Row key={option.id} gap="md" style={styles.option}>
                <Column grow>
                  <TallyBar
                    tally={option}
                    most={mostVotes(ahead)}
                    starred={option === leader}
                  />
                </Column>
                <PickButton small view={view} option={option} />
              </Row>
            ))}
          </List>
        </>
      )}
    </Sheet>
  );
}

/** Shows what will win and why, live, before anything is final. */
export function CloseSheet({
  view,
  waiting,
  onClose,
}: Props & { waiting: number }) {
  const { plan, now } = view;
  const { options, leader } = useVotes(view);
  const { run, busy, problem } = useCommand('closeVoting', { inline: true });
  if (!leader) return <PickSheet view={view} onClose={onClose} />;

  async function close(optionId: string) {
    const { ok } = await run({
      ...keyOfPlan(plan),
      revision: plan.revision,
      optionId,
    });
    if (ok) haptics.success();
  }

  return (
    <Sheet
      title="Close voting?"
      onClose={onClose}
      footer={
        <Button
          label="Close and tell everyone"
          busy={busy}
          onPress={() => close(leader.id)}
        />
      }
    >
      <Card tone="mint">
        <Row gap="md">
          <PlaceThumb place={leader.restaurant} size={72} />
          <Column gap="none" grow>
            <Text variant="overline" color="mint">
              This will win
            </Text>
            <Text variant="title">{leader.restaurant.name}</Text>
            <Text variant="strong">{formatWhen(leader.date.startsAt)}</Text>
            <ClosedNote place={leader.restaurant} at={leader.date.startsAt} />
          </Column>
        </Row>
        <Text variant="secondary" color="muted">
          {explainWin(options, leader, now)}
        </Text>
      </Card>
      {waiting > 0 && (
        <Banner
          tone="amber"
          message={`${countOf(waiting, 'person has', 'people have')} yet to answer.`}
        />
      )}
      {!!problem && <Banner tone="red" message={problem} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { padding: space.md } });
