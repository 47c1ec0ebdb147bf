import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { voteChoices } from '@/lib/links/choices';
import type { PlacePreview, PlanPreview } from '@/lib/links/preview';
import { countOf } from '@/lib/text';
import { formatClock, formatDayAndClock, formatManila } from '@/lib/time';
import { radius, space, tones } from '@/theme';
import { CuisineArtwork } from '../places/artwork/CuisineArtwork';
import { DateLeaf } from '../plans/DateLeaf';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

type Props = ChoiceProps & { plan: PlanPreview };
type VoteChoice = ReturnType<typeof voteChoices>[number];

function Picture({ place, large }: { place: PlacePreview; large?: boolean }) {
  return (
    <View style={large ? styles.picture : styles.thumb}>
      <CuisineArtwork
        placeId={place.restaurantId ?? place.name}
        cuisine={place.cuisine ?? undefined}
        size={large ? 132 : 48}
      />
    </View>
  );
}

function OptionList({ plan, ...choosing }: Props) {
  const options = voteChoices(plan).map((option) => ({
    ...option,
    votes: option.votes + Number(option.id === choosing.chosenId),
  }));
  const most = Math.max(...options.map(({ votes }) => votes));

  function row(
    { id, place, startsAt, votes }: VoteChoice,
    picture: ReactNode,
    title: string,
    area?: string | null,
  ) {
    const count = countOf(votes, 'vote');
    return (
      <ChoiceRow
        key={id}
        id={id}
        label={`${place.name}, ${formatDayAndClock(startsAt)}, ${count}`}
        disabled={!plan.takesVotes}
        {...choosing}
      >
        {picture}
        <Column gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Meter
            value={votes}
            of={most}
            color={tones.mint[votes === most ? 'solid' : 'edge']}
          />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {votes > 0 ? count : 'No votes yet'}
            {area && ` · ${area}`}
          </Text>
        </Column>
      </ChoiceRow>
    );
  }

  if (plan.dates.length === 1)
    return (
      <List>
        {options.map((option) =>
          row(
            option,
            <Picture place={option.place} />,
            option.place.name,
            option.place.area,
          ),
        )}
      </List>
    );
  return plan.places.map((place) => (
    <List key={place.id}>
      <Row gap="md" style={styles.place}>
        <Picture place={place} />
        <Column gap="none" grow>
          <Text role="heading" aria-level={3} variant="heading">
            {place.name}
          </Text>
          {!!place.area && (
            <Text variant="secondary" color="muted">
              {place.area}
            </Text>
          )}
        </Column>
      </Row>
      {options
        .filter((option) => option.place === place)
        .map((option) =>
          row(
            option,
            null,
            `${formatManila(option.startsAt, 'EEEE d MMM')}, ${formatClock(option.startsAt)}`,
          ),
        )}
    </List>
  ));
}

function OutingCard({
  outing,
}: {
  outing: NonNullable<PlanPreview['outing']>;
}) {
  const { name, area, startsAt, going, maybe, takesRsvps } = outing;
  return (
    <Card flush>
      <Picture large place={outing} />
      <Column style={styles.outing}>
        <Column gap="none">
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          {!!area && (
            <Text variant="secondary" color="muted">
              {area}
            </Text>
          )}
        </Column>
        <Row gap="md">
          <DateLeaf at={startsAt} />
          <Column gap="none" grow>
            <Text variant="heading">{formatDayAndClock(startsAt)}</Text>
            <Text variant="secondary" color="muted">
              Manila time
            </Text>
          </Column>
        </Row>
        {takesRsvps && (
          <Text variant="label" color="mint">
            {going > 0 ? `${going} going` : 'Be the first to say yes'}
            {maybe > 0 && ` · ${maybe} maybe`}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function PlanChoices({ plan, ...choosing }: Props) {
  const { state, outing, places, dates, takesVotes } = plan;
  if (state === 'cancelled')
    return <Banner tone="amber" message="This plan was cancelled." />;
  if (outing)
    return (
      <>
        {!outing.takesRsvps && <Banner message="This meal is over." />}
        <OutingCard outing={outing} />
      </>
    );
  const [date, another] = dates;
  if (!date || places.length === 0)
    return <Banner message="There is nothing to vote on right now." />;
  return (
    <>
      <Column gap="none">
        <Text role="heading" aria-level={2} variant="heading">
          {takesVotes ? 'Tap one that works for you' : 'Voting has closed'}
        </Text>
        <Text variant="secondary" color="muted">
          {another
            ? 'All in Manila time'
            : `${formatDayAndClock(date.startsAt)} Manila time`}
        </Text>
      </Column>
      <OptionList plan={plan} {...choosing} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 144 },
  thumb: {
    width: 56,
    height: 56,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  place: { paddingHorizontal: space.lg, paddingVertical: space.md },
  outing: { padding: space.lg },
});
