import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import { countOf } from '@/lib/text';
import { formatClock, HOUR } from '@/lib/time';
import { colors, radius, space, tones } from '@/theme';
import type { BillScope } from '../../routes';

type ScopeChoice = BillScope & {
  title: string;
  hint: string;
  icon: IconName;
};

const JUST_THIS_TABLE: ScopeChoice = {
  title: 'Just this table',
  hint: 'No group needed',
  icon: 'table-restaurant',
};

/** Some places take payment first, and some people come early. */
const BILL_MAY_COME_EARLY_BY = HOUR;

/** Whom a receipt might be with, given where the scan began, and the one to suggest if that is clear. */
export function useScopeChoices(from: BillScope) {
  const now = useNow();
  const allGroups = useLive(groupsOf(useSession().uid));
  const plans = useOpenPlans(from.groupId);
  if (from.planId) return { choices: [], suggested: from };

  const groups = (allGroups.data ?? [])
    .filter(({ id }) => !from.groupId || id === from.groupId)
    .map(({ id, name, memberIds }): ScopeChoice => ({
      groupId: id,
      title: name,
      hint: countOf(memberIds.length, 'member'),
      icon: 'groups',
    }));
  const outings = (plans.data ?? []).flatMap((plan): ScopeChoice | [] => {
    const { id: planId, groupId, title, decision } = plan;
    const group = groups.find((each) => each.groupId === groupId);
    if (!group || !decision || decision.startsAt > now + BILL_MAY_COME_EARLY_BY)
      return [];
    const hint = `${group.title} · ${formatClock(decision.startsAt)}`;
    return { groupId, planId, title, hint, icon: 'restaurant' };
  });

  const choices = [
    ...outings,
    ...groups,
    ...(from.groupId ? [] : [JUST_THIS_TABLE]),
  ];
  const isLoading = [allGroups.status, plans.status].includes('loading');
  // A wrong guess would show the receipt to the wrong people.
  const isClear = (outings.length || groups.length) < 2 && !isLoading;
  return { choices, suggested: isClear ? choices[0] : undefined };
}

/** With more, the list folds once it is answered, or the diners would be out of sight below it. */
const MOST_LEFT_OPEN = 4;

type RowProps = { choice: ScopeChoice; chosen: boolean; onPress(): void };

function ScopeRow({ choice, chosen, onPress }: RowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={choice.title}
      style={[styles.scope, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Icon name={choice.icon} size={22} />
      <Column gap="none" grow>
        <Text variant="strong">{choice.title}</Text>
        <Text variant="pill" color="muted">
          {choice.hint}
        </Text>
      </Column>
      <Icon
        name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={24}
        color={chosen ? colors.orange : colors.inputEdge}
      />
    </Touchable>
  );
}

type Props = {
  choices: ScopeChoice[];
  scope?: BillScope;
  onPick(scope: BillScope): void;
};

export function ScopePicker({ choices, scope, onPick }: Props) {
  const [changing, setChanging] = useState(false);
  const chosen =
    scope &&
    choices.find(
      ({ groupId, planId }) =>
        groupId === scope.groupId && planId === scope.planId,
    );
  const folded = chosen && !changing && choices.length > MOST_LEFT_OPEN;

  function pick(choice: BillScope) {
    setChanging(false);
    onPick(choice);
  }

  return (
    <>
      <Column gap="xs" role="radiogroup" aria-label="With whom?">
        {(folded ? [chosen] : choices).map((choice) => (
          <ScopeRow
            key={`${choice.groupId}/${choice.planId}`}
            choice={choice}
            chosen={choice === chosen}
            onPress={() => pick(choice)}
          />
        ))}
      </Column>
      {folded && (
        <Button
          kind="link"
          label="With someone else"
          onPress={() => setChanging(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: tones.orange.fill },
});
