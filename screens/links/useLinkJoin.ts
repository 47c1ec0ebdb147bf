import { useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSignal } from '@/hooks/useSignal';
import type { JoinInput, JoinResult, SeatResult } from '@/lib/guests/commands';
import type { OfferedSeat } from '@/lib/guests/seats';
import { ENTER, tapOf } from '@/lib/links/choices';
import type { LinkPreview } from '@/lib/links/preview';
import { Refusal } from '@/lib/refusal';
import { choiceOn, keepChoice, keptChoice } from '@/services/openedLink';
import { haptics } from '@/utils/haptics';

type Joiner = Pick<JoinInput, 'seatId' | 'isNew'> & { name: string };

type Options = {
  token: string;
  preview: LinkPreview;
  send(input: JoinInput & Joiner): Promise<JoinResult>;
  /** `lost` if there was an answer to store, and the plan or bill no longer took it. */
  onSeated(seated: SeatResult, lost: boolean): void;
  /** The link may have died since it was previewed. */
  onNotFound(): void;
};

/** The tap on a link's page, and the one call that seats its maker and stores it. */
export function useLinkJoin({
  token,
  preview,
  send,
  onSeated,
  onNotFound,
}: Options) {
  const chosenId = choiceOn(token, useSignal(keptChoice));
  const [namesake, setNamesake] = useState<OfferedSeat | null>(null);
  const { run, busy, problem, clear } = useAttempt();

  const join = (who: Joiner) =>
    run(async () => {
      const first = tapOf(preview, chosenId);
      const joined = await send({ invite: token, first, ...who }).catch(
        (error) => {
          if (error instanceof Refusal && error.code === 'not-found')
            onNotFound();
          throw error;
        },
      );
      if (joined.status === 'namesake') return setNamesake(joined.seat);
      haptics.success();
      onSeated(
        joined,
        joined.status === 'in' && !joined.kept && chosenId !== ENTER,
      );
      keptChoice.set(null);
    });

  function onChoose(id: string | null) {
    if (busy) return;
    clear();
    setNamesake(null);
    if (id) keepChoice(token, id);
    else keptChoice.set(null);
  }

  return { chosenId, onChoose, join, namesake, busy, problem };
}

export type LinkJoin = ReturnType<typeof useLinkJoin>;
