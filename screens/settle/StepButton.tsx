import type { ComponentProps } from 'react';
import { Button } from '@/components/Button';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { formatPesos } from '@/lib/money';
import type { Share } from '@/lib/settle/share';
import { stepFor, type StepName } from '@/lib/settle/steps';
import { haptics } from '@/utils/haptics';
import { toastUndo } from '@/utils/toasts';

const LABELS: Record<StepName, string> = {
  markPaid: 'I paid',
  undoPaid: 'Undo “I paid”',
  markReceived: 'Received',
  undoReceived: 'Undo “Received”',
  markNotReceived: 'Not received',
};

type Props = Pick<ComponentProps<typeof Button>, 'kind' | 'tone' | 'small'> & {
  share: Share;
  step: StepName;
};

/** One step on a share. Nothing when I cannot take that step now. */
export function StepButton({ share, step, ...look }: Props) {
  const { uid } = useSession();
  const taking = useCommand(step);
  const undoing = useCommand('undoReceived');
  const effect = stepFor(share, step, uid);
  if (!effect) return null;

  const input = {
    debts: { [`${share.billId}_${share.dinerId}`]: share.revision },
    personId: uid,
    amount: effect.amount,
    paymentId: null,
  };
  const amount = formatPesos(effect.amount);
  const iAmPayer = uid === share.payerId;

  async function take() {
    if (!(await taking.run(input)).ok) return;
    haptics.success();
    // In a list of names, a thumb can land on the wrong row.
    if (step === 'markReceived' && iAmPayer)
      toastUndo(`${amount} received from ${share.name}.`, () =>
        undoing.run(input),
      );
  }

  return (
    <Button
      label={
        iAmPayer ? LABELS[step].replace('I paid', 'Paid back') : LABELS[step]
      }
      accessibilityHint={`${amount}, on the share of ${share.name}`}
      busy={taking.busy}
      onPress={take}
      {...look}
    />
  );
}
