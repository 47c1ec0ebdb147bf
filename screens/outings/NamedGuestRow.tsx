import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { useCommand } from '@/hooks/useCommand';
import type { NamedGuest } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { colors } from '@/theme';
import { toastUndo } from '@/utils/toasts';

type Props = { planKey: PlanKey; guest: NamedGuest; removable: boolean };

export function NamedGuestRow({ planKey, guest, removable }: Props) {
  const removal = useCommand('removeNamedGuest');
  const addition = useCommand('addNamedGuest');
  const { id: guestId, name } = guest;

  async function remove() {
    if ((await removal.run({ ...planKey, guestId })).ok)
      toastUndo(`Removed ${name}.`, () => addition.run({ ...planKey, name }));
  }

  return (
    <ListRow
      leading={<Avatar person={guest} size={32} />}
      title={name}
      hint="Going as a guest"
      trailing={
        removable ? (
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            color={colors.muted}
            disabled={removal.busy}
            onPress={remove}
          />
        ) : (
          <Pill label="Yes" tone="mint" />
        )
      }
    />
  );
}
