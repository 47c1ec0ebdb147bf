import { useEffect, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DraftNote } from '@/components/DraftNote';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import type { Bill } from '@/lib/bills/bill';
import { toastProblem } from '@/utils/toasts';
import { dropScan, finishedScan, useScan } from '../../receipts/scan';
import { ScanStatus } from '../../receipts/ScanStatus';
import type { ScreenProps } from '../../routes';
import { DinerPicker } from '../people/DinerPicker';
import { GuestField, useGuestNames } from '../people/GuestField';
import type { Company } from '../../routes';
import { ScanReceiptButton, useScanReceipt } from '../ScanReceiptButton';
import { CompanyPicker } from './CompanyPicker';
import { StyleButtons } from './StyleButtons';
import { useCompanies } from './useCompanies';
import { useNewBill } from './useNewBill';
import { useOpenNewBill } from './useOpenNewBill';

/** Asked while the receipt is being read. Nothing exists for anyone else until it is answered. */
export function WithWhomScreen({ route, navigation }: ScreenProps<'WithWhom'>) {
  const { mode = 'itemized', ...from } = route.params ?? {};
  const scan = useScan();
  const camera = useScanReceipt(route.params);
  const { choices, suggested } = useCompanies(from);
  const [picked, pick] = useState<Company>();
  const company = picked ?? suggested;
  const { groupId, planId } = company ?? {};
  const form = useNewBill({ groupId, planId, mode });
  const guests = useGuestNames(form.editable);
  const openBill = useOpenNewBill();
  const [starting, setStarting] = useState<Bill['style'] | null>(null);
  const { bill } = form.editable;
  const disabled = !company || !form.ready;

  useEffect(
    () => navigation.addListener('beforeRemove', dropScan),
    [navigation],
  );

  const openEditor = () =>
    navigation.navigate('NewBillEditor', {
      ...(groupId && { groupId }),
      ...(planId && { planId }),
      mode: 'itemized',
      start: 'line',
    });

  async function makeBill(chosen: Pick<Bill, 'mode' | 'style'>) {
    const added = guests.add();
    const read = added && (await finishedScan());
    if (!read) return;
    if (read.problem && !(chosen.mode === 'equal' && read.total)) {
      toastProblem(read.problem);
      return openEditor();
    }
    const made = await form.create(
      [...added, { kind: 'style', style: chosen.style }],
      {
        formId: read.scanId,
        scanId: read.scanId,
        mode: chosen.mode,
        title: (!planId && read.shop) || bill.title,
      },
    );
    if (!made) return;
    const { billId, unchecked } = made;
    openBill(billId, { toCheck: unchecked });
  }

  async function start(chosenMode: Bill['mode'], style = bill.style) {
    setStarting(style);
    await makeBill({ mode: chosenMode, style });
    setStarting(null);
  }

  if (!scan)
    return (
      <Screen title="New bill">
        <StatePanel
          icon="receipt-long"
          title="Start with the receipt"
          message="Take a photo of it, and everyone can claim what they had."
        >
          <ScanReceiptButton params={route.params} />
        </StatePanel>
      </Screen>
    );

  const actions =
    mode === 'itemized' && !scan.problem ? (
      <StyleButtons
        usual={bill.style}
        busyWith={starting}
        disabled={disabled}
        onChoose={(style) => start('itemized', style)}
      />
    ) : (
      <Row>
        {!!scan.problem && (
          <Button
            grow
            kind={scan.summary?.total ? 'quiet' : 'solid'}
            label="Type the lines"
            disabled={disabled}
            onPress={() => guests.add() && openEditor()}
          />
        )}
        {(!scan.problem || !!scan.summary?.total) && (
          <Button
            grow
            label="Split equally"
            disabled={disabled}
            busy={!!starting}
            onPress={() => start('equal')}
          />
        )}
      </Row>
    );

  return (
    <Screen
      title="With whom?"
      subtitle={choices.length < 2 ? (bill.groupName ?? undefined) : undefined}
      actions={
        <IconButton
          icon="add-a-photo"
          label="Use another photo"
          onPress={camera.choose}
        />
      }
      footer={
        <>
          {form.problem && <Banner tone="red" message={form.problem} />}
          {actions}
        </>
      }
    >
      <ScanStatus />
      {choices.length > 1 && (
        <CompanyPicker choices={choices} company={company} onPick={pick} />
      )}
      {company && form.state.status !== 'ready' && (
        <Unloaded state={form.state} what="this group" />
      )}
      {!disabled && (
        <>
          {form.restored && (
            <DraftNote
              message="Who was there and who paid are as you left them."
              onDiscard={form.discard}
            />
          )}
          <DinerPicker editable={form.editable} />
          <GuestField key={groupId} names={guests} autoFocus={!groupId} />
        </>
      )}
      {camera.sheet}
    </Screen>
  );
}
