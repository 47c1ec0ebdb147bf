import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { useCommand } from '@/hooks/useCommand';
import type { PlanKey } from '@/lib/plans/plan';
import { CHECK_IN_METRES } from '@/lib/reviews/attendance';
import { backend } from '@/services/backend';
import { sendCommand } from '@/services/commands';
import { toastDone } from '@/utils/toasts';

function useCheckIn(key: PlanKey) {
  const [denied, setDenied] = useState<boolean>();
  const { run, busy, problem } = useAttempt();

  // Looked at again on each return, as from the phone's settings.
  useEffect(() => {
    const look = () => void backend().locator.isDenied().then(setDenied);
    look();
    const watching = AppState.addEventListener('change', look);
    return () => watching.remove();
  }, []);

  const checkIn = () =>
    run(async () => {
      const position = await backend().locator.locate();
      if (!position) return setDenied(true);
      await sendCommand('checkIn', { ...key, ...position });
      toastDone('You are checked in.');
    });

  return { checkIn, denied, busy, problem };
}

type Props = {
  planKey: PlanKey;
  checkInOpen: boolean;
  isOrganizer: boolean;
  asked: boolean;
};

/** The two ways to become a verified diner. */
export function GetVerified({
  planKey,
  checkInOpen,
  isOrganizer,
  asked,
}: Props) {
  const { checkIn, denied, busy, problem } = useCheckIn(planKey);
  const ask = useCommand('askToVerify');
  const whyNoCheckIn = checkInOpen
    ? denied && 'Location is off for Salusalo.'
    : 'Check-in has closed.';
  const otherWay = isOrganizer
    ? 'Mark who was there, yourself included, so that they can review it.'
    : 'If you were there, the organizer can verify you, and then you can review it.';
  return (
    <Card>
      <Text variant="secondary" color="muted">
        {whyNoCheckIn
          ? `${whyNoCheckIn} ${otherWay}`
          : `Check in within ${CHECK_IN_METRES} m of the restaurant, and you can review it. Your position is checked once and not kept.`}
      </Text>
      {!!problem && !whyNoCheckIn && <Banner tone="red" message={problem} />}
      {!whyNoCheckIn && denied === false && (
        <Button
          small
          kind="tinted"
          tone="mint"
          icon="my-location"
          label="Check in"
          busy={busy}
          onPress={checkIn}
        />
      )}
      {asked && (
        <Banner
          tone="amber"
          icon="hourglass-top"
          message="You have asked the organizer to verify you."
        />
      )}
      {!asked && !isOrganizer && (
        <Button
          small
          kind={whyNoCheckIn ? 'tinted' : 'link'}
          tone="sky"
          label="Ask organizer to verify"
          busy={ask.busy}
          onPress={() => ask.run(planKey)}
        />
      )}
    </Card>
  );
}
