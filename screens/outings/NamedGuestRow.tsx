import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { useCommand } from '@/hooks/useCommand';
import type { NamedGuest, PlanKey } from '@/lib/plans/plan';
import { colors } from '@/theme';
import { toastDone, toastUndo } from '@/utils/toasts';

type Props = {
  planKey: PlanKey;
  guest: NamedGuest;
  /** False once the plan has moved to another day, until the organizer has asked them. */
  isGoing: boolean;
  editable: boolean;
};

export function NamedGuestRow({ planKey, guest, isGoing, editable }: Props) {
  const removal = useCommand('removeNamedGuest');
  const addition = useCommand('addNamedGuest');
  const confirmation = useCommand('confirmNamedGuest');
  const { id: guestId, name } = guest;

  async function remove() {
    if (!(await removal.run({ ...planKey, guestId })).ok) return;
    const message = `Removed ${name}.`;
    // Adding a guest counts them as going, so it cannot bring back one who has yet to answer.
    if (isGoing) toastUndo(message, () => addition.run({ ...planKey, name }));
    else toastDone(message);
  }

  return (
    <ListRow
      leading={<Avatar person={guest} size={32} />}
      title={name}
      hint={isGoing ? 'Going as a guest' : 'A guest, to be asked again'}
      trailing={
        editable ? (
          <Row gap="none">
            {!isGoing && (
              <Button
                small
                kind="tinted"
                tone="mint"
                label="Still going"
                aria-label={`${name} is still going`}
                busy={confirmation.busy}
                onPress={() => confirmation.run({ ...planKey, guestId })}
              />
            )}
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              color={colors.muted}
              disabled={removal.busy}
              onPress={remove}
            />
          </Row>
        ) : (
          <Pill
            label={isGoing ? 'Yes' : 'No answer'}
            tone={isGoing ? 'mint' : 'neutral'}
          />
        )
      }
    />
  );
}
