import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Unloaded } from '@/components/Unloaded';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import { remindOfPlan } from '@/lib/guests/reminders';
import { keyOfPlan } from '@/lib/plans/plan';
import {
  isAhead,
  mostVotes,
  rankOptions,
  takesBallots,
} from '@/lib/plans/voting';
import { space } from '@/theme';
import { RemindButton } from '../../notices/RemindButton';
import { Faces, facesOf, nameSome, People } from '../People';
import { useVotes, type PlanView } from '../planView';
import { TallyBar } from '../TallyBar';

function Voters({ group, ids }: { group: Group; ids: string[] }) {
  const { uid } = useSession();
  const faces = facesOf(group, ids, uid, 5);
  return (
    <Row>
      <Faces people={faces} size={22} />
      <Text variant="secondary" color="muted" grow numberOfLines={2}>
        {nameSome(faces, ids.length, uid)}
      </Text>
      <Icon name="chevron-right" />
    </Row>
  );
}

export function WhoVoted({
  view,
  onInspect,
}: {
  view: PlanView;
  onInspect(optionId: string): void;
}) {
  const { group, plan, now } = view;
  const { ballots, answers, options, leader } = useVotes(view);
  if (ballots.status !== 'ready')
    return <Unloaded state={ballots} what="the votes" />;
  const { waiting, none } = answers;
  const supported = rankOptions(options, now).filter(({ votes }) => votes > 0);

  return (
    <>
      {waiting.length > 0 ? (
        <Card tone="amber" testID="not-answered">
          <Row>
            <Text role="heading" aria-level={2} variant="strong" grow>
              {waiting.length} yet to answer
            </Text>
            {takesBallots(plan, now) && (
              <RemindButton
                command="remindVoters"
                input={keyOfPlan(plan)}
                forChat={remindOfPlan(group, plan, waiting)}
              />
            )}
          </Row>
          <People group={group} ids={waiting} />
        </Card>
      ) : (
        <Banner tone="mint" message="Everyone has answered." />
      )}
      {supported.length > 0 && (
        <Section title="Votes so far">
          <List>
            {supported.map((option) => (
              <Touchable
                key={option.id}
                onPress={() => onInspect(option.id)}
                style={styles.option}
              >
                <TallyBar
                  tally={option}
                  most={mostVotes(options)}
                  starred={option === leader}
                  passed={!isAhead(option, now)}
                />
                <Voters group={group} ids={option.voterIds} />
              </Touchable>
            ))}
          </List>
        </Section>
      )}
      {none.length > 0 && (
        <Section title="None of these work">
          <People group={group} ids={none} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
