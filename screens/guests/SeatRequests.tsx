import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { seatRequestsBy, seatRequestsFor } from '@/lib/guests/refs';
import { pathOfRequest, type SeatRequest } from '@/lib/guests/request';
import { pathOfScope } from '@/lib/guests/seats';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { toastDone } from '@/utils/toasts';
import { shareMessage } from '../sharing/shareMessage';

type Props = { request: WithId<SeatRequest> };

function RequestCard({ request }: Props) {
  const { id, uid, name, seatName, title, state } = request;
  const command = useCommand('answerSeatRequest');
  const [chosen, setChosen] = useState<boolean>();
  const asks = state === 'asked';

  async function answer(agree: boolean) {
    if (command.busy) return;
    setChosen(agree);
    const { ok } = await command.run({ seatRequestId: id, agree });
    if (ok && asks && agree) toastDone(`${seatName} is in.`);
    if (ok && !asks && !agree) toastDone(`${seatName}’s seat is free again.`);
  }

  return (
    <Card tone={asks ? 'orange' : undefined} testID="seat-request">
      <Row gap="md">
        <Avatar person={{ id: uid, name }} />
        <Column grow gap="none">
          <Text variant="strong">
            {asks ? `Is this ${seatName}?` : `${seatName}’s seat was taken`}
          </Text>
          <Text variant="secondary" color="muted">
            {asks
              ? `“${name}” asks for that seat in ${title}, with its claims and money. Agree only if you expect them.`
              : `“${name}” now answers for it in ${title}.`}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          grow
          small
          kind="quiet"
          label={asks ? 'Not them' : 'Undo'}
          busy={command.busy && !chosen}
          onPress={() => answer(false)}
        />
        <Button
          grow
          small
          kind="tinted"
          label={asks ? 'Let them in' : 'That’s them'}
          busy={command.busy && chosen}
          onPress={() => answer(true)}
        />
      </Row>
    </Card>
  );
}

/** My own request, while it waits. Once it is agreed to, it opens what I came for. */
export function AwaitedSeat({ request }: Props) {
  const { state, seatName, title, scope } = request;
  const linkTo = useLinkTo();
  const [waited, setWaited] = useState(false);
  if (state === 'asked' && !waited) setWaited(true);
  const arrive = useEffectEvent(() => linkTo(pathOfRequest(request)));
  useEffect(() => {
    if (waited && state === 'agreed') arrive();
  }, [waited, state]);

  if (state === 'declined' && waited)
    return (
      <Banner
        tone="amber"
        message={`${seatName}’s seat stays as it was. Open the link again to join as someone new.`}
      />
    );
  if (state !== 'asked') return null;
  const nudge = () =>
    shareMessage(
      `It’s me, ${seatName}. Can you let me in? ${backend().config.publicUrl}${pathOfScope(scope)}`,
    );
  return (
    <StatePanel
      icon="hourglass-top"
      title="Waiting for your host"
      message={`We have asked them whether ${seatName}’s seat in ${title} is yours. It takes them one tap, and then opens here by itself.`}
    >
      <Button
        small
        kind="tinted"
        icon="share"
        label="Nudge them in the chat"
        onPress={nudge}
      />
    </StatePanel>
  );
}

/** Seats that wait for my word or, with no `scopeId`, those too that I wait for. */
export function SeatRequests({ scopeId }: { scopeId?: string }) {
  const { uid } = useSession();
  const toAnswer =
    useLive(useIsGuest() ? null : seatRequestsFor(uid)).data ?? [];
  const mine = useLive(scopeId ? null : seatRequestsBy(uid)).data ?? [];
  return (
    <>
      {toAnswer
        .filter(({ scope }) => !scopeId || scope.id === scopeId)
        .map((request) => (
          <RequestCard key={request.id} request={request} />
        ))}
      {mine.map((request) => (
        <AwaitedSeat key={request.id} request={request} />
      ))}
    </>
  );
}
