import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Beside } from '@/components/Beside';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { findDiner } from '@/lib/bills/seats';
import { describeGuest, listNames } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { describeStatus, statusOf, type Status } from '@/lib/settle/statement';
import { nextStep } from '@/lib/settle/steps';
import type { SeatedShare } from '@/lib/settle/summary';
import { space, tones, type Tone } from '@/theme';
import { StepButton } from './StepButton';

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  payer: { tone: 'neutral', icon: 'credit-card' },
  nothing: { tone: 'neutral', icon: 'check' },
  owes: { tone: 'amber', icon: 'schedule' },
  marked: { tone: 'sky', icon: 'hourglass-top' },
  refundDue: { tone: 'amber', icon: 'undo' },
  refundMarked: { tone: 'sky', icon: 'hourglass-top' },
  settled: { tone: 'mint', icon: 'check-circle' },
};

type Props = { bill: Bill; share: SeatedShare; onOpen(): void };

export function ShareRow({ bill, share, onOpen }: Props) {
  const { uid } = useSession();
  const { dinerId, name, covers } = share;
  const { tone, icon } = STATUS_LOOKS[statusOf(share)];
  const next = uid === share.payerId ? nextStep(share, uid) : null;
  const status = describeStatus(share);
  const diner = findDiner(bill, dinerId) ?? { id: dinerId, name, uid: null };
  const hint = [
    share.guest && describeGuest(bill, diner),
    diner.treated && 'Treated',
    covers.length > 0 && `With ${listNames(covers)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card flush testID={`share-${dinerId}`} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <Avatar person={{ id: dinerId, name }} size={36} />
        <Beside
          grow
          trailing={
            <Row gap="none">
              <Text variant="strong" figures>
                {formatPesos(share.amount)}
              </Text>
              <Icon name="chevron-right" />
            </Row>
          }
        >
          <Text variant="strong">
            {name}
            {dinerId === uid && ' (you)'}
          </Text>
          {!!hint && (
            <Text variant="secondary" color="muted">
              {hint}
            </Text>
          )}
          <Row gap="xs">
            <Icon name={icon} size={14} color={tones[tone].solid} />
            <Text variant="pill" style={{ color: tones[tone].solid }}>
              {status.charAt(0).toUpperCase() + status.slice(1)}
            </Text>
          </Row>
        </Beside>
      </Touchable>
      {next && (
        <Row style={styles.next}>
          <Text variant="secondary" color="muted" grow>
            {next.question}
          </Text>
          {share.guest && (
            <Button kind="link" label="Send link" onPress={onOpen} />
          )}
          <StepButton
            key={dinerId}
            small
            kind={next.urgent ? 'tinted' : 'quiet'}
            tone="mint"
            share={share}
            step={next.name}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.sm,
  },
  next: { paddingHorizontal: space.md, paddingBottom: space.md },
});
