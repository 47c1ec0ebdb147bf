import { askFirst, showMenu, type MenuItem } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { guestSeats, type AnySeat, type Scope } from '@/lib/guests/seats';
import { toastDone } from '@/utils/toasts';
import { useTakeSeat } from './OneOfThese';

/** What can be done about one person who has two seats, in a group or on a bill. `organizes` is whether I run it. */
export function useSeatMenu(
  scope: Scope,
  seats: AnySeat[],
  organizes: boolean,
) {
  const { uid } = useSession();
  const { take } = useTakeSeat(scope);
  const merging = useCommand('mergeGuests');
  const mine = guestSeats(seats).filter(
    ({ hostId }) => organizes || hostId === uid,
  );

  async function merge(seat: AnySeat, into: AnySeat) {
    const sure = await askFirst({
      title: `Are ${seat.name} and ${into.name} one person?`,
      message: `They will count once in votes and drafts, and final bills keep both amounts.${seat.uid && into.uid ? ` Only ${into.name}’s phone keeps the seat.` : ''} This cannot be undone.`,
      yes: 'Merge',
    });
    if (
      sure &&
      (await merging.run({ scope, seatId: seat.id, intoId: into.id })).ok
    )
      toastDone('Merged.');
  }

  return (seat: AnySeat): (MenuItem | false)[] => [
    seat.uid !== uid && {
      label: 'This is me',
      icon: 'person',
      onPress: () => take(seat),
    },
    mine.length > 1 &&
      mine.some(({ id }) => id === seat.id) && {
        label: 'Merge with another guest',
        hint: 'For one person who is here twice',
        icon: 'call-merge',
        onPress: () =>
          showMenu(
            `${seat.name} is also…`,
            mine
              .filter(({ id }) => id !== seat.id)
              .map((into) => ({
                label: into.name,
                icon: 'person',
                onPress: () => merge(seat, into),
              })),
          ),
      },
  ];
}
