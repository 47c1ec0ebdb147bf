import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { guestsGoing, type Turnout } from '@/lib/outings/outing';
import { hasVerifiedDiner } from '@/lib/plans/moves';
import { describeMove } from '@/lib/plans/news';
import { addressOf } from '@/lib/plans/place';
import type { Decision } from '@/lib/plans/plan';
import {
  DAY,
  formatSpan,
  formatWhen,
  startOfManilaDay,
  type Instant,
} from '@/lib/time';
import { space } from '@/theme';
import { DateLeaf } from '../DateLeaf';
import { Faces, facesOf, nameSome } from '../People';
import { ClosedNote, PlaceArtwork, PlaceLink } from '../place/PlaceFacts';
import { PlanNote } from '../PlanNote';
import type { PlanView } from '../planView';
import { useTellTheChat } from '../TellTheChat';
import { ChangeOutingSheet } from './ChangeOutingSheet';

const MOST_FACES = 4;

type Props = {
  view: PlanView;
  decision: Decision;
  /** Null until the RSVPs have loaded. */
  turnout: Turnout | null;
  started: boolean;
};

function greetingOf(
  { view: { group, plan }, turnout, started }: Props,
  uid: string,
) {
  const anyoneWent = hasVerifiedDiner(plan) || (!!turnout && turnout.going > 0);
  if (!plan.open) return anyoneWent ? 'We went to' : 'The plan was';
  if (started) return 'Happening now at';
  return plan.organizerId === uid
    ? 'You are inviting everyone to'
    : `${memberName(group, plan.organizerId)} invites you to`;
}

function countDown(startsAt: Instant, now: Instant): string {
  const days = (startOfManilaDay(startsAt) - startOfManilaDay(now)) / DAY;
  if (days === 0) return `Today, in ${formatSpan(startsAt - now)}`;
  return days === 1 ? 'Tomorrow' : `In ${days} days`;
}

function WhoGoes({ view: { group, plan }, turnout }: Props) {
  const { uid } = useSession();
  const going = turnout?.going ?? 0;
  if (!plan.open && going === 0) return null;
  const ids = (turnout?.answers ?? [])
    .filter(({ status }) => status === 'yes')
    .map(({ id }) => id);
  const faces = [...facesOf(group, ids, uid, MOST_FACES), ...guestsGoing(plan)];
  const counts = [
    `${going} ${plan.open ? 'going' : 'said yes'}`,
    !!turnout?.maybe && `${turnout.maybe} maybe`,
  ];
  return (
    <Row gap="md" style={styles.people} testID="going">
      {going > 0 && <Faces people={faces.slice(0, MOST_FACES)} size={32} />}
      {!turnout && (
        <Text variant="secondary" color="muted">
          The RSVPs have not loaded yet
        </Text>
      )}
      {turnout && (
        <Column gap="none" grow>
          <Text variant="label">
            {going > 0
              ? nameSome(faces, going, uid)
              : 'Nobody has said yes yet'}
          </Text>
          {going > 0 && (
            <Text variant="caption" color="mint">
              {counts.filter(Boolean).join(' · ')}
            </Text>
          )}
        </Column>
      )}
    </Row>
  );
}

/** Where, when, with whom and what to know. */
export function Invitation(props: Props) {
  const { view, decision, started } = props;
  const { plan, now } = view;
  const { restaurant, startsAt } = decision;
  const { uid } = useSession();
  const tellTheChat = useTellTheChat(view);
  const [changing, setChanging] = useState(false);
  const address = addressOf(restaurant);
  return (
    <Card flush testID="result">
      {!started && (
        <View style={styles.picture}>
          <PlaceArtwork place={restaurant} size={112} />
        </View>
      )}
      <Column style={styles.body}>
        <Column gap="none">
          <Text variant="overline" color="mint" numberOfLines={2}>
            {greetingOf(props, uid)}
          </Text>
          <Text role="heading" aria-level={2} variant="display">
            {restaurant.name}
          </Text>
          {!!address && (
            <Text variant="secondary" color="muted" selectable>
              {address}
            </Text>
          )}
          <PlaceLink place={restaurant} />
        </Column>
        <Row gap="md">
          <DateLeaf at={startsAt} />
          <Column gap="none" grow>
            <Text variant="heading">{formatWhen(startsAt)}</Text>
            {!started && (
              <Text variant="secondary" color="muted">
                {countDown(startsAt, now)}
              </Text>
            )}
            {!started && plan.state === 'decided' && (
              <ClosedNote place={restaurant} at={startsAt} />
            )}
            {decision.moved && plan.open && (
              <Text variant="caption" color="amber">
                {describeMove(decision)}
              </Text>
            )}
          </Column>
        </Row>
        <WhoGoes {...props} />
        <PlanNote {...view} />
        {plan.open && (
          <Row wrap>
            {tellTheChat && (
              <Button
                small
                kind="tinted"
                icon="share"
                label="Tell the chat"
                style={styles.action}
                onPress={tellTheChat}
              />
            )}
            {plan.organizerId === uid && (
              <Button
                small
                kind="quiet"
                label="Change time or place"
                style={styles.action}
                onPress={() => setChanging(true)}
              />
            )}
          </Row>
        )}
      </Column>
      {changing && (
        <ChangeOutingSheet
          view={view}
          decision={decision}
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 116 },
  body: { padding: space.lg },
  people: { minHeight: 36 },
  action: { flexGrow: 1 },
});
