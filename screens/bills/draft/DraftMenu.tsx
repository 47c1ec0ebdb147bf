import { useNavigation } from '@react-navigation/native';
import { askFirst, showMenu, type MenuItem } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { useCommand } from '@/hooks/useCommand';
import { findDiner, maySeePhoto } from '@/lib/bills/seats';
import { useOpenDraft } from './useDraft';

export function DraftMenu() {
  const { goBack } = useNavigation();
  const { bill, uid, runs, change, showSheet, openEditor } = useOpenDraft();
  const deletion = useCommand('deleteBill');
  const equal = bill.mode === 'equal';

  async function deleteBill() {
    const sure = await askFirst({
      title: 'Delete this bill?',
      message: `Its lines, its photo and everyone’s claims go with it.${bill.finalizedAt ? ' Nobody will owe their share, and whatever was paid is owed back.' : ''}`,
      yes: 'Delete',
      destructive: true,
    });
    const outcome = sure && (await deletion.run({ billId: bill.id }));
    if (outcome && outcome.ok && outcome.reply.deleted) goBack();
  }

  const forRunners: MenuItem[] = [
    {
      label: equal ? 'Edit total and charges' : 'Edit lines and charges',
      icon: 'edit',
      onPress: () => openEditor(),
    },
    {
      label: 'Who was there',
      icon: 'person-add',
      onPress: () => showSheet('diners'),
    },
    {
      label: 'At the table',
      hint: 'Children, treats, seniors and PWDs',
      icon: 'group',
      onPress: () => showSheet('table'),
    },
    {
      label: 'Link and guests',
      hint: 'A QR code for the table',
      icon: 'qr-code',
      onPress: () => showSheet('guests'),
    },
    {
      label: 'Paid by',
      hint: 'Two cards, or a deposit',
      icon: 'credit-card',
      onPress: () => showSheet('paidBy'),
    },
    {
      label: equal ? 'Split by item instead' : 'Split equally instead',
      hint: 'Lines and claims are kept',
      icon: 'swap-horiz',
      onPress: () =>
        change({ kind: 'mode', mode: equal ? 'itemized' : 'equal' }),
    },
    {
      label: 'Name and date',
      icon: 'drive-file-rename-outline',
      onPress: () => showSheet('details'),
    },
    {
      label: 'Delete bill',
      icon: 'delete-outline',
      destructive: true,
      onPress: deleteBill,
    },
  ];
  const forDiners: (MenuItem | false)[] = [
    maySeePhoto(bill, uid) && {
      label: 'See the receipt',
      icon: 'receipt-long',
      onPress: () => showSheet('photo'),
    },
    bill.seats.some((seat) => seat.guest && seat.uid !== uid) && {
      label: 'Guests',
      hint: 'Say so if one of them is you',
      icon: 'person',
      onPress: () => showSheet('guests'),
    },
    !equal &&
      !!findDiner(bill, uid) && {
        label: 'I was not there',
        hint: 'Takes you off this bill',
        icon: 'person-remove',
        onPress: () => change({ kind: 'removeDiner', dinerId: uid }),
      },
  ];

  const items = runs ? forRunners : forDiners;
  if (!items.some(Boolean)) return null;
  return (
    <IconButton
      icon="more-vert"
      label="Bill options"
      onPress={() => showMenu(bill.title, items)}
    />
  );
}
