import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { sumOfAmounts, type Seat } from '@/lib/bills/bill';
import { guestNameField, type BillChange } from '@/lib/bills/fields';
import { unnamedDiscounts } from '@/lib/bills/receipt';
import { dinersOf, findDiner, mayActFor, runsBill } from '@/lib/bills/seats';
import { describeDiner, describeGuest } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { space } from '@/theme';
import type { EditableBill } from '../editableBill';
import { PersonPicker } from './Face';

type DinerOptionsProps = {
  editable: EditableBill;
  diner: Seat;
  onAddDiscount(): void;
  onRename(): void;
};

function DiscountChips({ editable, diner, onAddDiscount }: DinerOptionsProps) {
  const personal = editable.bill.discounts.filter((each) => each.personal);
  if (personal.length === 0)
    return (
      <Chip icon="elderly" label="Senior or PWD" onPress={onAddDiscount} />
    );
  return personal.map((discount) => {
    const theirs = discount.for.includes(diner.id);
    return (
      <Chip
        key={discount.id}
        icon="elderly"
        label={
          personal.length > 1
            ? `${discount.label} ${formatPesos(discount.amount)}`
            : 'Senior or PWD'
        }
        selected={theirs}
        onPress={() =>
          editable.change({
            kind: 'discountFor',
            discountId: discount.id,
            dinerId: diner.id,
            on: !theirs,
          })
        }
      />
    );
  });
}

/** All that can set one diner's share apart. */
function DinerOptions(props: DinerOptionsProps) {
  const { bill, change } = props.editable;
  const { id: dinerId, name, guest, portion, treated, ownOnly } = props.diner;
  const coverer = findDiner(bill, props.diner.coveredBy);
  const [covered, setCovered] = useState(!!coverer);
  const others = dinersOf(bill).filter(({ id }) => id !== dinerId);
  const dinerIds = [dinerId];
  const half = portion === 0.5;

  function toggleCovered() {
    if (coverer) change({ kind: 'cover', dinerId, by: null });
    setCovered(!covered);
  }

  return (
    <Column role="group" aria-label={`${name}’s share`} style={styles.options}>
      <Row wrap>
        <Chip
          icon="child-care"
          label="Half portion"
          selected={half}
          onPress={() =>
            change({ kind: 'portion', dinerId, portion: half ? 1 : 0.5 })
          }
        />
        <DiscountChips {...props} />
        <Chip
          icon="cake"
          label="Treated"
          selected={!!treated}
          onPress={() => change({ kind: 'treat', dinerIds, on: !treated })}
        />
        {!treated && others.length > 0 && (
          <Chip
            icon="volunteer-activism"
            label="Someone else pays"
            selected={covered}
            onPress={toggleCovered}
          />
        )}
        {!treated && others.some((other) => other.treated) && (
          <Chip
            icon="person"
            label="Only their own part"
            selected={!!ownOnly}
            onPress={() => change({ kind: 'ownOnly', dinerIds, on: !ownOnly })}
          />
        )}
        {guest && <Chip icon="edit" label="Rename" onPress={props.onRename} />}
      </Row>
      {covered && !treated && (
        <PersonPicker
          label={`Who pays for ${name}?`}
          people={others}
          chosenId={coverer?.id}
          onChoose={(by) => change({ kind: 'cover', dinerId, by })}
        />
      )}
    </Column>
  );
}

const guestForm = z.object({ name: guestNameField });

type RenameGuestSheetProps = {
  editable: EditableBill;
  guest: Seat;
  onClose(): void;
};

function RenameGuestSheet({ editable, guest, onClose }: RenameGuestSheetProps) {
  const { control, handleSubmit, formState } = useCheckedForm(guestForm, {
    name: guest.name,
  });
  const save = handleSubmit(({ name }) => {
    if (editable.change({ kind: 'nameGuest', dinerId: guest.id, name }))
      onClose();
  });
  return (
    <FormSheet
      title={describeGuest(editable.bill, guest)}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Guest’s name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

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

const styles = StyleSheet.create({
  options: { paddingHorizontal: space.md, paddingBottom: space.md },
});
