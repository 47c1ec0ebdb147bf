import { StyleSheet, View } from 'react-native';
import { PlainList } from '@/components/List';
import { Section } from '@/components/Section';
import { useFirstRows } from '@/components/ShowMore';
import type { Group } from '@/lib/groups/group';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { space } from '@/theme';
import { RsvpControl } from '../outings/RsvpControl';
import { PlanCard, PlanRow } from '../plans/PlanCard';

const PAGE = 3;

type Props = {
  title: string;
  plans: WithId<Plan>[];
  groups: WithId<Group>[];
  /** What waits for me stands out as cards. The rest are plain rows. */
  urgent?: boolean;
};

export function PlanSection({ title, plans, groups, urgent }: Props) {
  const { rows: shown, more } = useFirstRows(plans, PAGE);
  if (plans.length === 0) return null;
  const rows = shown.map((plan) => ({
    plan,
    groupName: groups.find(({ id }) => id === plan.groupId)?.name,
  }));
  return (
    <Section title={title}>
      {urgent ? (
        rows.map((row) => <PlanCard key={row.plan.id} {...row} />)
      ) : (
        <PlainList>
          {rows.map(({ plan, groupName }) => (
            <View key={plan.id} testID={`plan-${plan.id}`} style={styles.row}>
              <PlanRow plan={plan} groupName={groupName} />
              {plan.decision && (
                <View style={styles.rsvp}>
                  <RsvpControl plan={plan} />
                </View>
              )}
            </View>
          ))}
        </PlainList>
      )}
      {more}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs },
  rsvp: { padding: space.md, paddingTop: 0, marginTop: -space.sm },
});
