import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { isPass } from '@/lib/guests/pass';
import { SIGN_IN, takesGuests } from '@/lib/links/choices';
import type { LinkPreview } from '@/lib/links/preview';
import { NOT_KEPT } from '@/lib/links/wording';
import { sendCommand } from '@/services/commands';
import { askToSignIn, heldPass, joinAsGuest } from '@/services/pass';
import { toastProblem } from '@/utils/toasts';
import { LinkActions } from './LinkActions';
import { LinkContent } from './LinkContent';
import { useLinkJoin } from './useLinkJoin';
import { WhoSheet } from './WhoSheet';

type Props = {
  token: string;
  preview: LinkPreview;
  /** They tapped before the app knew them, and only that tap is left to store. */
  isIn: boolean;
  onJoined(): void;
  onNotFound(): void;
};

/** A link, for an account or a returning guest. Their name is known, so one tap does it. */
export function SignedInLink({ isIn, onJoined, ...link }: Props) {
  const { preview } = link;
  const navigation = useNavigation();
  const isGuest = isPass(useSession().uid);
  const pass = useSignal(heldPass);
  const { profile } = useProfile();
  const name = isGuest ? pass?.name : profile.data?.displayName;
  const choice = useLinkJoin({
    ...link,
    send: isGuest
      ? joinAsGuest
      : ({ name: _name, ...input }) => sendCommand('joinByLink', input),
    onSeated({ status }, lost) {
      if (lost) toastProblem(NOT_KEPT);
      if (status === 'in') onJoined();
      else navigation.dispatch(StackActions.popTo('Tabs'));
    },
  });
  const { onChoose, busy, problem } = choice;
  const chosenId = choice.chosenId === SIGN_IN ? undefined : choice.chosenId;
  const mustAsk =
    !name || (!isIn && preview.kind === 'bill' && preview.freeSeats.length > 0);
  const asking = !!chosenId && (mustAsk || !!choice.namesake);

  function join() {
    if (isGuest && !isIn && !takesGuests(preview))
      askToSignIn('to join this group');
    else if (name) choice.join({ name });
  }
  const onChosen = useEffectEvent(join);
  useEffect(() => {
    if (chosenId && !mustAsk) onChosen();
  }, [chosenId, mustAsk]);

  const choosing = {
    preview,
    // A tick would say that it was stored.
    chosenId: problem ? undefined : chosenId,
    onChoose: (id: string) => (id === chosenId ? join() : onChoose(id)),
  };
  return (
    <Screen
      title={preview.kind === 'bill' ? 'Join a bill' : 'Join a group'}
      footer={
        <>
          {!!problem && !asking && <Banner tone="red" message={problem} />}
          <LinkActions
            who={name ? `You join as ${name}.` : ''}
            busy={busy}
            {...choosing}
          />
        </>
      }
    >
      <LinkContent {...choosing} />
      {asking && (
        <WhoSheet preview={preview} choice={choice} knownName={name} />
      )}
    </Screen>
  );
}
