import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner, DraftNote } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Unloaded } from '@/components/Unloaded';
import { styleSchema, type Bill } from '@/lib/bills/bill';
import { STYLE_WORDS } from '@/lib/bills/wording';
import { colors, opacity, radius, space } from '@/theme';
import { toastProblem } from '@/utils/toasts';
import { dropScan, finishedScan, useScan } from '../../receipts/scan';
import { ScanStatus } from '../../receipts/ScanStatus';
import { useReceiptCamera } from '../../receipts/useReceiptCamera';
import type { BillScope, ScreenProps } from '../../routes';
import { DinerPicker, GuestField, useGuestNames } from '../people/DinerPicker';
import { ScopePicker, useScopeChoices } from './ScopePicker';
import { useNewBill, useOpenNewBill } from './useNewBill';

type StyleButtonsProps = {
  /** The one that leads. */
  usual: Bill['style'];
  busyWith: Bill['style'] | null;
  disabled: boolean;
  onChoose(style: Bill['style']): unknown;
};

/** Either starts the claiming, so that the question which most changes the shares costs no tap. */
function StyleButtons({
  usual,
  busyWith,
  disabled,
  onChoose,
}: StyleButtonsProps) {
  return (
    <>
      <Text variant="label" color="muted">
        How did you eat?
      </Text>
      <Row>
        {styleSchema.options.map((style) => {
          const { label, hint } = STYLE_WORDS[style];
          const ink = style === usual ? 'onAccent' : 'text';
          return (
            <Touchable
              key={style}
              aria-label={label}
              accessibilityHint={hint}
              aria-busy={style === busyWith}
              disabled={disabled || !!busyWith}
              style={[
                styles.button,
                style === usual && styles.usual,
                disabled && styles.disabled,
              ]}
              onPress={() => onChoose(style)}
            >
              <Text variant="strong" color={ink} centered>
                {label}
              </Text>
              {style === busyWith ? (
                <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
              ) : (
                <Text variant="caption" color={ink} centered>
                  {hint}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

/** Asked while the receipt is read, or before its lines are typed. Nothing exists for anyone else until it is answered. */
export function WithWhomScreen({ route, navigation }: ScreenProps<'WithWhom'>) {
  const { mode = 'itemized', ...from } = route.params ?? {};
  const scan = useScan();
  const camera = useReceiptCamera();
  const { choices, suggested } = useScopeChoices(from);
  const [picked, pick] = useState<BillScope>();
  const scope = picked ?? suggested;
  const { groupId, planId } = scope ?? {};
  const form = useNewBill({ groupId, planId, mode });
  const guests = useGuestNames(form.editable);
  const openBill = useOpenNewBill();
  const [starting, setStarting] = useState<Bill['style'] | null>(null);
  const { bill } = form.editable;
  const disabled = !scope || !form.ready;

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

  const expectsLines = !!scan && !scan.problem;
  const hasTotal = !!scan?.summary?.total;
  const actions =
    mode === 'itemized' && expectsLines ? (
      <StyleButtons
        usual={bill.style}
        busyWith={starting}
        disabled={disabled}
        onChoose={(style) => start('itemized', style)}
      />
    ) : (
      <Row>
        {!expectsLines && (
          <Button
            grow
            kind={hasTotal ? 'quiet' : 'solid'}
            label="Type the lines"
            disabled={disabled}
            onPress={() => guests.add() && openEditor()}
          />
        )}
        {(expectsLines || hasTotal) && (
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
          label={scan ? 'Use another photo' : 'Add a photo'}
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
        <ScopePicker choices={choices} scope={scope} onPick={pick} />
      )}
      {scope && form.state.status !== 'ready' && (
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

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
  usual: { backgroundColor: colors.orange },
  disabled: { opacity: opacity.disabled },
});
