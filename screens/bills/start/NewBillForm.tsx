import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { BILL_LIMITS, describeLimit } from '@/lib/bills/limits';
import { describeWhoPays } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { textStyles } from '@/theme';
import type { ScreenProps } from '../../routes';
import { ModeSwitch } from '../ModeSwitch';
import { DinerPicker } from '../people/DinerPicker';
import { PayerRow } from '../people/PayerRow';
import { WhoPaysSheet } from '../people/WhoPaysSheet';
import type { EditorStart } from '../routes';
import { useNewBill, type NewBill } from './useNewBill';

type Props = NewBill & Pick<ScreenProps<'NewBill'>, 'navigation'>;

export function NewBillForm({ navigation, ...newBill }: Props) {
  const { party, entries, enter, create, busy, problems } = useNewBill(newBill);
  const [askingWhoPays, setAskingWhoPays] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { diners, subtotal, mode } = party.bill;
  const untreated = diners.filter(({ treated }) => !treated);

  async function splitNow() {
    const billId = await create({ final: true });
    if (billId) navigation.replace('Bill', { billId });
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  async function openEditor(start?: EditorStart) {
    setAskingWhoPays(false);
    const billId = await create({ final: false });
    if (!billId) return scrollRef.current?.scrollTo({ y: 0 });
    navigation.replace('Bill', { billId });
    navigation.navigate('EditBill', { billId, ...(start && { start }) });
  }

  return (
    <Screen
      title="New bill"
      subtitle={newBill.group.name}
      scrollRef={scrollRef}
      footer={
        <>
          {problems.server && <Banner tone="red" message={problems.server} />}
          {mode === 'equal' ? (
            <Button
              label={`Split ${subtotal ? `${formatPesos(subtotal)} ` : ''}among ${untreated.length}`}
              busy={busy}
              onPress={splitNow}
            />
          ) : (
            <Row>
              <Button
                grow
                kind="quiet"
                label="Type the lines"
                disabled={busy}
                onPress={() => openEditor('line')}
              />
              <Button
                grow
                label="Scan receipt"
                busy={busy}
                onPress={() => openEditor('scan')}
              />
            </Row>
          )}
        </>
      }
    >
      <ModeSwitch
        value={mode}
        onChange={(chosen) => navigation.setParams({ mode: chosen })}
      />
      {mode === 'equal' ? (
        <>
          <TextField
            label="Total"
            placeholder="₱0.00"
            inputMode="decimal"
            autoFocus
            style={textStyles.display}
            value={entries.total}
            onChangeText={(total) => enter({ total })}
            problem={problems.total}
          />
          <Row>
            <Button
              small
              grow
              kind="quiet"
              icon="photo-camera"
              label="Scan total"
              disabled={busy}
              onPress={() => openEditor('scan')}
            />
            <Button
              small
              grow
              kind="quiet"
              icon="tune"
              label="Tip, discount"
              disabled={busy}
              onPress={() => openEditor()}
            />
          </Row>
        </>
      ) : (
        <Text variant="secondary" color="muted">
          Scan the receipt, then everyone taps what they had on their own phone.
        </Text>
      )}
      <DinerPicker party={party} />
      {diners.length === BILL_LIMITS.diners && (
        <Banner tone="amber" message={describeLimit('diners')} />
      )}
      <List>
        <PayerRow party={party} />
        <ListRow
          icon="volunteer-activism"
          title="Who pays"
          hint={describeWhoPays(diners)}
          onPress={() => setAskingWhoPays(true)}
        />
      </List>
      <TextField
        label="Name of the bill"
        value={entries.title}
        onChangeText={(title) => enter({ title })}
        problem={problems.title}
      />
      {askingWhoPays && (
        <WhoPaysSheet
          party={party}
          onAddDiscount={() => openEditor('personalDiscount')}
          onClose={() => setAskingWhoPays(false)}
        />
      )}
    </Screen>
  );
}
