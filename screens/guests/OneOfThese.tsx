import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { askFirst } from '@/components/Dialogs';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useSavedState } from '@/hooks/useSavedState';
import type { OfferedSeat, Scope } from '@/lib/guests/seats';
import { space } from '@/theme';
import { toastDone } from '@/utils/toasts';

const MOST_REMEMBERED = 100;
const idsSchema = z.array(z.string());

/** "This is me." Resolves true once the seat has moved or been asked for. */
export function useTakeSeat(scope: Scope) {
  const command = useCommand('takeSeat');
  async function take({ id, name }: OfferedSeat) {
    const sure = await askFirst({
      title: `Are you ${name}?`,
      message: `What was claimed for ${name}, and anything they owe or are owed, becomes yours. Their host is told.`,
      yes: 'That’s me',
    });
    const outcome = sure && (await command.run({ scope, seatId: id }));
    if (!outcome || !outcome.ok) return false;
    toastDone(
      outcome.reply.status === 'in'
        ? `${name}’s seat is yours.`
        : 'Asked. The seat is yours once their host agrees.',
    );
    return true;
  }
  return { take, taking: command.busy };
}

type Props = {
  scope: Scope;
  seats: OfferedSeat[];
  style?: StyleProp<ViewStyle>;
};

/** Asks once in each group or bill. */
export function OneOfThese({ scope, seats, style }: Props) {
  const [answeredIds, setAnsweredIds] = useSavedState(
    'seatOffersAnswered',
    idsSchema,
  );
  const { take, taking } = useTakeSeat(scope);
  if (
    seats.length === 0 ||
    answeredIds === undefined ||
    answeredIds?.includes(scope.id)
  )
    return null;
  const dismiss = () =>
    setAnsweredIds([...(answeredIds ?? []), scope.id].slice(-MOST_REMEMBERED));
  return (
    <Card tone="sky" style={[styles.card, style]}>
      <Row>
        <Text role="heading" aria-level={2} variant="strong" grow>
          Are you one of these?
        </Text>
        <Button kind="link" label="No" onPress={dismiss} />
      </Row>
      <ScrollView horizontal contentContainerStyle={styles.seats}>
        {seats.map((seat) => (
          <Chip
            key={seat.id}
            icon="person"
            label={seat.name}
            disabled={taking}
            onPress={async () => (await take(seat)) && dismiss()}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
  seats: { gap: space.sm },
});
