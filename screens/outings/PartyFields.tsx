import { Column, Row } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { LIMITS } from '@/lib/limits';
import { partyFields } from '@/lib/outings/commands';
import type { Turnout } from '@/lib/outings/outing';
import type { Party } from '@/lib/plans/plan';

type Props = {
  party: Party;
  turnout: Turnout;
  onPartySize(partySize: number): void;
  onNote(note: string): void;
};

export function PartyFields({ party, turnout, onPartySize, onNote }: Props) {
  const { going, maybe, pendingIds } = turnout;
  return (
    <>
      <Row testID="party-size">
        <Column gap="none" grow>
          <Text variant="strong">Party size</Text>
          <Text variant="secondary" color="muted">
            {going} going, {maybe} maybe
            {pendingIds.length > 0 && `\n${pendingIds.length} yet to answer`}
          </Text>
        </Column>
        <Stepper
          label="people"
          value={party.partySize}
          min={1}
          max={LIMITS.partySize}
          onChange={onPartySize}
        />
      </Row>
      <TextField
        label="Note (optional)"
        placeholder="A birthday, a high chair, an allergy"
        multiline
        value={party.note}
        onChangeText={onNote}
        problem={partyFields.safeParse(party).error?.issues[0]?.message}
      />
    </>
  );
}
