import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Banner, DraftNote } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useDraftForm, useFormDraft } from '@/hooks/useDraftForm';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { FormDraft } from '@/lib/formDraft';
import { groupDoc } from '@/lib/groups/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { choiceOf, type PlaceChoice } from '@/lib/plans/place';
import { planDoc } from '@/lib/plans/refs';
import type { DeadlineChoice as Choice } from '@/lib/plans/schedule';
import { formatWhen } from '@/lib/time';
import type { ScreenProps } from '../../routes';
import { closesAt, DeadlineChoice } from '../DeadlineChoice';
import { NOTE_FIELD } from '../WordingSheet';
import { planForm } from './planForm';
import { WhenField } from './WhenField';
import { WhereField } from './WhereField';

const TITLES = ['Lunch', 'Dinner', 'Birthday'];

const WAYS = [
  { value: 'vote', label: 'Let’s vote' },
  { value: 'decided', label: 'Already decided' },
] as const;

type Props = ScreenProps<'NewPlan'> & {
  startingPlaces: PlaceChoice[];
  draft: FormDraft | null;
  onDraft(draft: FormDraft | null): void;
};

function PlanForm({
  navigation,
  route,
  startingPlaces,
  draft,
  onDraft,
}: Props) {
  const { groupId } = route.params;
  const now = useNow();
  const group = useLive(groupDoc(groupId));
  const create = useCommand('createPlan', { inline: true });
  const { control, handleSubmit, setValue, restored, discard } = useDraftForm(
    planForm,
    { title: '', note: '', decided: false, places: startingPlaces, dates: [] },
    draft,
    onDraft,
  );
  const decided = useController({
    control,
    name: 'decided',
    rules: { deps: ['places', 'dates'] },
  }).field;
  const places = useController({ control, name: 'places' });
  const dates = useController({ control, name: 'dates' });
  // Undefined until someone asks to choose.
  const [deadline, setDeadline] = useState<Choice | null>();

  const submit = handleSubmit(async (plan) => {
    const outcome = await create.run({
      groupId,
      ...plan,
      ...(!plan.decided && deadline),
    });
    if (!outcome.ok) return;
    onDraft(null);
    navigation.replace('Plan', { groupId, ...outcome.reply, created: true });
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
            disabled={deadline === null && !decided.value}
            onPress={submit}
          />
        </>
      }
    >
      {restored && (
        <DraftNote
          message="This is the plan that you began."
          onDiscard={discard}
        />
      )}
      <Segmented
        label="How it is settled"
        choices={WAYS}
        value={decided.value ? 'decided' : 'vote'}
        onChange={(way) => decided.onChange(way === 'decided')}
      />
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="What is the occasion?"
          returnKeyType="done"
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
      <WhereField
        groupId={groupId}
        single={decided.value}
        chosen={places.field.value}
        problem={places.fieldState.error?.message}
        onChange={places.field.onChange}
      />
      <WhenField
        now={now}
        single={decided.value}
        chosen={dates.field.value}
        problem={dates.fieldState.error?.message}
        onChange={dates.field.onChange}
      />
      <Card>
        <FormField control={control} name="note" {...NOTE_FIELD} />
      </Card>
      {!decided.value &&
        (deadline === undefined ? (
          <List>
            <ListRow
              icon="schedule"
              title="Voting closes"
              hint={formatWhen(closesAt({}, dates.field.value, now))}
              onPress={() => setDeadline({})}
            />
          </List>
        ) : (
          <Card>
            <DeadlineChoice
              dates={dates.field.value}
              now={now}
              value={deadline}
              onChange={setDeadline}
            />
          </Card>
        ))}
    </Screen>
  );
}

export function NewPlanScreen(screen: ScreenProps<'NewPlan'>) {
  const {
    groupId,
    restaurantId,
    landmarkId,
    placeName,
    againFromPlanId: planId,
  } = screen.route.params;
  const [draft, setDraft] = useFormDraft(
    ['new-plan', groupId, restaurantId, landmarkId, placeName, planId]
      .filter(Boolean)
      .join(':'),
  );
  const listed = useLive(restaurantId ? restaurantDoc(restaurantId) : null);
  const earlier = useLive(planId ? planDoc({ groupId, planId }) : null);
  const source = restaurantId ? listed : planId ? earlier : null;
  if (source && source.status !== 'ready' && source.status !== 'missing')
    return (
      <Screen title="New plan">
        <Unloaded state={source} what="the places to start with" />
      </Screen>
    );
  const startingPlaces = listed.data
    ? [
        {
          name: listed.data.name,
          restaurantId: listed.data.id,
          ...(landmarkId && { landmarkId }),
        },
      ]
    : placeName
      ? [{ name: placeName }]
      : (earlier.data?.restaurants.map(choiceOf) ?? []);
  return (
    draft !== undefined && (
      <PlanForm
        {...screen}
        startingPlaces={startingPlaces}
        draft={draft}
        onDraft={setDraft}
      />
    )
  );
}
