import { useNavigation } from '@react-navigation/native';
import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { useCommand } from '@/hooks/useCommand';
import { useOpenDraft } from './openDraft';

export function DraftMenu() {
  const { goBack } = useNavigation();
  const { bill, runs, change, showSheet, openEditor } = useOpenDraft();
  const deletion = useCommand('deleteBill');
  if (!runs) return null;
  const equal = bill.mode === 'equal';

  async function deleteBill() {
    const sure = await askFirst({
      title: 'Delete this bill?',
      message: 'Its lines, its photo and everyone’s claims go with it.',
      yes: 'Delete',
      destructive: true,
    });
    if (sure && (await deletion.run({ billId: bill.id })).ok) goBack();
  }

  const open = () =>
    showMenu(bill.title, [
      {
        label: equal ? 'Edit total and charges' : 'Edit lines and charges',
        icon: 'edit',
        onPress: () => openEditor(),
      },
      {
        label: 'Diners and payer',
        icon: 'group-add',
        onPress: () => showSheet('diners'),
      },
      {
        label: 'Who pays',
        hint: 'Treats, covering, senior and PWD',
        icon: 'volunteer-activism',
        onPress: () => showSheet('whoPays'),
      },
      {
        label: equal ? 'Split by item instead' : 'Split equally instead',
        hint: 'Lines and claims are kept',
        icon: 'swap-horiz',
        onPress: () =>
          change({ kind: 'mode', mode: equal ? 'itemized' : 'equal' }),
      },
      {
        label: 'Rename',
        icon: 'drive-file-rename-outline',
        onPress: () => showSheet('rename'),
      },
      !bill.paymentsMade && {
        label: 'Delete bill',
        icon: 'delete-outline',
        destructive: true,
        onPress: deleteBill,
      },
    ]);
  return <IconButton icon="more-vert" label="Bill options" onPress={open} />;
}
