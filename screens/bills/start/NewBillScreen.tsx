import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Banner, DraftNote } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { billTotal } from '@/lib/bills/bill';
import { BILL_LIMITS, describeLimit } from '@/lib/bills/limits';
import { dinersOf } from '@/lib/bills/seats';
import { describePayers, describeTable } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { formatDay } from '@/lib/time';
import { textStyles } from '@/theme';
import { PaymentDetailsSheet } from '../../payqr/PaymentDetailsSheet';
import { useReceiptCamera } from '../../receipts/useReceiptCamera';
import type { EditorStart, ScreenProps } from '../../routes';
import { AskHowToPay } from '../AskHowToPay';
import { DetailsSheet, ModeSwitch } from '../billSettings';
import type { EditableBill } from '../editableBill';
import { DinerPicker, GuestField, useGuestNames } from '../people/DinerPicker';
import { PaidBySheet } from '../people/PaidBySheet';
import { TableSheet } from '../people/TableSheet';
import { useNewBill, useOpenNewBill } from './useNewBill';

type NewBillOptionsProps = {
  editable: EditableBill;
  /** Called first, so that the sheet shows any guests who were only typed. */
  onOpen(): void;
  onEdit(start: EditorStart): void;
};

function NewBillOptions({ editable, onOpen, onEdit }: NewBillOptionsProps) {
  const { bill, uid } = editable;
  const [sheet, setSheet] = useState<'table' | 'paidBy' | 'details'>();
  const shared = { editable, onClose: () => setSheet(undefined) };

  const opens = (name: typeof sheet) => () => {
    onOpen();
    setSheet(name);
  };

  function edit(start: EditorStart) {
    setSheet(undefined);
    onEdit(start);
  }

  return (
    <>
      <List>
        <ListRow
          icon="group"
          title="At the table"
          hint={describeTable(bill)}
          onPress={opens('table')}
        />
        <ListRow
          icon="credit-card"
          title={`Paid by ${describePayers(bill, uid)}`}
          onPress={opens('paidBy')}
        />
        <ListRow
          icon="drive-file-rename-outline"
          title="Name and date"
          hint={
            bill.title.endsWith(formatDay(bill.date))
              ? bill.title
              : `${bill.title} · ${formatDay(bill.date)}`
          }
          onPress={opens('details')}
        />
      </List>
      {sheet === 'table' && (
        <TableSheet
          {...shared}
          onAddDiscount={(dinerId) => edit({ start: 'discount', dinerId })}
        />
      )}
      {sheet === 'paidBy' && (
        <PaidBySheet
          {...shared}
          onAddDeposit={() => edit({ start: 'deposit' })}
        />
      )}
      {sheet === 'details' && <DetailsSheet {...shared} />}
    </>
  );
}

/** A bill with no photo: a total to split equally, or lines to type. */
export function NewBillScreen({ route, navigation }: ScreenProps<'NewBill'>) {
  const form = useNewBill(route.params);
  const guests = useGuestNames(form.editable);
  const camera = useReceiptCamera(() =>
    navigation.navigate('WithWhom', {
      ...route.params,
      mode: form.editable.bill.mode,
    }),
  );
  const openBill = useOpenNewBill();
  const [totalAsked, setTotalAsked] = useState(false);
  const [addingDetails, setAddingDetails] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { bill } = form.editable;
  const diners = dinersOf(bill);
  const total = billTotal(bill);
  const equal = bill.mode === 'equal';

  if (!form.ready)
    return (
      <Screen title="New bill">
        {form.state.status !== 'ready' && (
          <Unloaded state={form.state} what="this group" />
        )}
      </Screen>
    );

  function askForTotal() {
    setTotalAsked(true);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const isMistyped = !!form.total.trim() && !!form.totalProblem;

  async function splitNow() {
    if (isMistyped || bill.subtotal === 0) return askForTotal();
    const added = guests.add();
    const made = added && (await form.create(added, { final: true }));
    if (made) openBill(made.billId);
  }

  function openEditor(start?: EditorStart) {
    if (equal && isMistyped) askForTotal();
    else if (guests.add())
      navigation.navigate('NewBillEditor', { ...route.params, ...start });
  }

  const scan = () => guests.add() && camera.choose();

  return (
    <Screen
      title="New bill"
      subtitle={bill.groupName ?? undefined}
      scrollRef={scrollRef}
      footer={
        <>
          {form.problem && <Banner tone="red" message={form.problem} />}
          {equal && total > 0 && (
            <AskHowToPay
              editable={form.editable}
              onAdd={() => setAddingDetails(true)}
            />
          )}
          {equal ? (
            <Button
              label={`Split ${total > 0 ? `${formatPesos(total)} ` : ''}among ${diners.filter(({ treated }) => !treated).length}`}
              busy={form.busy}
              onPress={splitNow}
            />
          ) : (
            <Row>
              <Button
                grow
                kind="quiet"
                label="Type the lines"
                onPress={() => openEditor({ start: 'line' })}
              />
              <Button grow label="Scan receipt" onPress={scan} />
            </Row>
          )}
        </>
      }
    >
      {form.restored && (
        <DraftNote
          message="This is the bill that you started earlier."
          onDiscard={form.discard}
        />
      )}
      <ModeSwitch
        value={bill.mode}
        onChange={(mode) => navigation.setParams({ mode })}
      />
      {equal ? (
        <>
          <AmountField
            label="Total"
            autoFocus
            style={textStyles.display}
            value={form.total}
            onChangeText={(typed) => form.enter({ total: typed })}
            problem={totalAsked ? form.totalProblem : null}
          />
          <Row>
            <Button
              small
              grow
              kind="quiet"
              icon="photo-camera"
              label="Scan total"
              onPress={scan}
            />
            <Button
              small
              grow
              kind="quiet"
              icon="tune"
              label="Tip, discount"
              onPress={() => openEditor()}
            />
          </Row>
        </>
      ) : (
        <Text variant="secondary" color="muted">
          Type the lines or scan the receipt. Then everyone taps what they had
          on their own phone.
        </Text>
      )}
      <DinerPicker editable={form.editable} />
      {diners.length < BILL_LIMITS.diners ? (
        <GuestField names={guests} />
      ) : (
        <Banner tone="amber" message={describeLimit('diners')} />
      )}
      <NewBillOptions
        editable={form.editable}
        onOpen={guests.add}
        onEdit={openEditor}
      />
      {camera.sheet}
      {addingDetails && (
        <PaymentDetailsSheet
          onDone={() => setAddingDetails(false)}
          onClose={() => setAddingDetails(false)}
        />
      )}
    </Screen>
  );
}
