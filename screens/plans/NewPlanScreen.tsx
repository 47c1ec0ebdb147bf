import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useDraftForm, useFormDraft } from '@/hooks/useDraftForm';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { COMMANDS } from '@/lib/commands';
import type { FormDraft } from '@/lib/formDraft';
import { groupDoc } from '@/lib/groups/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { planDoc } from '@/lib/plans/refs';
import { defaultDeadline } from '@/lib/plans/schedule';
import type { Instant } from '@/lib/time';
import type { Routes, ScreenProps } from '../routes';
import { DeadlineChoice } from './DeadlineChoice';

const TITLES = ['Lunch', 'Dinner', 'Birthday'];

const TITLE_FORM = COMMANDS.createPlan.input.pick({ title: true });

type Draft = FormDraft | null;

function StartingPlaces({
  groupId,
  restaurantId,
  againFromPlanId: planId,
}: Routes['NewPlan']) {
  const restaurant = useLive(
    restaurantId ? restaurantDoc(restaurantId) : null,
  ).data;
  const earlier = useLive(planId ? planDoc({ groupId, planId }) : null).data;
  const places = restaurant ? [restaurant] : (earlier?.restaurants ?? []);
  if (places.length === 0) return null;
  return (
    <Card>
      <Text variant="label" color="muted">
        Starts with
      </Text>
      <Row wrap>
        {places.map(({ id, name }) => (
          <Pill key={id} icon="restaurant" iconTone="orange" label={name} />
        ))}
      </Row>
    </Card>
  );
}

function PlanForm({
  navigation,
  route: { params },
  draft,
  onDraft,
}: ScreenProps<'NewPlan'> & { draft: Draft; onDraft(draft: Draft): void }) {
  const { groupId } = params;
  const now = useNow();
  const group = useLive(groupDoc(groupId));
  const create = useCommand('createPlan', { inline: true });
  const { control, handleSubmit, setValue } = useDraftForm(
    TITLE_FORM,
    { title: '' },
    draft,
    onDraft,
  );
  const [voteDeadline, setVoteDeadline] = useState<Instant | null>(
    defaultDeadline(now),
  );

  const submit = handleSubmit(async ({ title }) => {
    if (voteDeadline === null) return;
    const outcome = await create.run({ ...params, title, voteDeadline });
    if (!outcome.ok) return;
    onDraft(null);
    navigation.replace('Plan', { groupId, ...outcome.reply });
  });

  return (
    <Screen
      title="New plan"
      subtitle={group.data?.name}
      footer={
        <>
          {!!create.problem && <Banner tone="red" message={create.problem} />}
          <Button
            label="Create plan"
            busy={create.busy}
            disabled={voteDeadline === null}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="What is the occasion?"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        <Row wrap>
          {TITLES.map((title) => (
            <Chip
              key={title}
              label={title}
              onPress={() => setValue('title', title, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Card>
      <StartingPlaces {...params} />
      <Card>
        <DeadlineChoice
          label="Keep voting open for"
          from={now}
          value={voteDeadline}
          onChange={setVoteDeadline}
        />
      </Card>
    </Screen>
  );
}

export function NewPlanScreen(screen: ScreenProps<'NewPlan'>) {
  const [draft, setDraft] = useFormDraft(
    `new-plan:${screen.route.params.groupId}`,
  );
  return (
    draft !== undefined && (
      <PlanForm {...screen} draft={draft} onDraft={setDraft} />
    )
  );
}
