import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import type { Seat } from '@/lib/bills/bill';
import { dinersOf, findDiner } from '@/lib/bills/seats';
import { formatPesos } from '@/lib/money';
import { space } from '@/theme';
import type { EditableBill } from '../editableBill';
import { PersonPicker } from '../Face';

type Props = {
  editable: EditableBill;
  diner: Seat;
  onAddDiscount(): void;
  onRename(): void;
};

function DiscountChips({ editable, diner, onAddDiscount }: Props) {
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
export function DinerOptions(props: Props) {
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

const styles = StyleSheet.create({
  options: { paddingHorizontal: space.md, paddingBottom: space.md },
});
