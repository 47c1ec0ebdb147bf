import { Avatar } from '@/components/Avatar';
import { showMenu } from '@/components/Dialogs';
import { ListRow } from '@/components/List';
import { membersOf } from '@/lib/groups/group';
import type { Party } from './party';

export function PayerRow({
  party: { bill, group, uid, change },
}: {
  party: Party;
}) {
  const { payerId, payerName, paymentsMade } = bill;
  const members = group && !paymentsMade ? membersOf(group) : null;
  return (
    <ListRow
      leading={<Avatar person={{ id: payerId, name: payerName }} size={28} />}
      title={`Paid by ${payerId === uid ? 'you' : payerName}`}
      hint={
        paymentsMade
          ? 'Payments have been made, so this stays'
          : `The others pay ${payerId === uid ? 'you' : 'them'} back`
      }
      onPress={
        members
          ? () =>
              showMenu(
                'Who paid the restaurant?',
                members.map(({ id, name }) => ({
                  label: name,
                  icon:
                    id === payerId
                      ? 'radio-button-checked'
                      : 'radio-button-unchecked',
                  onPress: () => change({ kind: 'payer', uid: id }),
                })),
              )
          : undefined
      }
    />
  );
}
