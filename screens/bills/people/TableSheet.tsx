import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import type { Seat } from '@/lib/bills/bill';
import type { BillChange } from '@/lib/bills/fields';
import { unnamedDiscounts } from '@/lib/bills/receipt';
import { dinersOf, mayActFor, runsBill } from '@/lib/bills/seats';
import { sumOfAmounts } from '@/lib/bills/totals';
import { describeDiner } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import type { EditableBill } from '../editableBill';
import { DinerOptions } from './DinerOptions';
import { RenameGuestSheet } from './RenameGuestSheet';

type Props = {
  editable: EditableBill;
  /** The uids of those who have finished claiming. */
  doneIds?: string[];
  /** Further buttons, above Done. */
  actions?: ReactNode;
  onAddDiscount(dinerId: string): void;
  onClose(): void;
};

function UnnamedDiscounts({ bill, change }: EditableBill) {
  const unnamed = unnamedDiscounts(bill);
  if (unnamed.length === 0) return null;
  const toTable = unnamed.map(({ id }): BillChange => ({
    kind: 'discountForTable',
    discountId: id,
  }));
  return (
    <Banner
      tone="amber"
      icon="elderly"
      message={`Tap whoever has the ${formatPesos(sumOfAmounts(unnamed))} senior or PWD discount.`}
      action={
        <Button
          kind="link"
          tone="amber"
          label="Share it"
          onPress={() => change(...toTable)}
        />
      }
    />
  );
}

/** For a few who pay for a whole family: treat everyone, then untick those few. */
function TreatAll({ bill, change }: EditableBill) {
  const diners = dinersOf(bill);
  const on = !diners.some(({ treated }) => treated);
  return (
    <Button
      kind="link"
      label={on ? 'Treat all but a few' : 'Treat nobody'}
      onPress={() =>
        change({ kind: 'treat', dinerIds: diners.map(({ id }) => id), on })
      }
    />
  );
}

/** One row for each diner, which opens into all that can be said of them. */
export function TableSheet({
  editable,
  doneIds = [],
  actions,
  onAddDiscount,
  onClose,
}: Props) {
  const { bill, uid } = editable;
  const [openId, setOpenId] = useState<string | null>(null);
  const [renaming, setRenaming] = useState<Seat | null>(null);
  const runs = runsBill(bill, uid);
  const diners = dinersOf(bill);

  function open(diner: Seat) {
    if (runs) setOpenId(diner.id === openId ? null : diner.id);
    else setRenaming(diner);
  }

  if (renaming)
    return (
      <RenameGuestSheet
        editable={editable}
        guest={renaming}
        onClose={() => setRenaming(null)}
      />
    );

  return (
    <Sheet
      title="At the table"
      onClose={onClose}
      footer={
        <>
          {runs && <UnnamedDiscounts {...editable} />}
          {actions}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <List>
        {diners.map((diner) => (
          <View key={diner.id}>
            <ListRow
              leading={<Avatar person={diner} size={32} />}
              title={diner.name}
              hint={describeDiner(bill, diner)}
              trailing={
                <Row gap="xs">
                  {doneIds.some((id) => id === diner.uid) && (
                    <Pill tone="mint" label="Done" />
                  )}
                  {runs && (
                    <Icon
                      name={diner.id === openId ? 'expand-less' : 'expand-more'}
                    />
                  )}
                </Row>
              }
              onPress={
                mayActFor(bill, uid, diner) ? () => open(diner) : undefined
              }
            />
            {diner.id === openId && (
              <DinerOptions
                editable={editable}
                diner={diner}
                onAddDiscount={() => onAddDiscount(diner.id)}
                onRename={() => setRenaming(diner)}
              />
            )}
          </View>
        ))}
      </List>
      {runs && diners.length > 2 && <TreatAll {...editable} />}
    </Sheet>
  );
}
