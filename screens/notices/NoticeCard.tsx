import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLive } from '@/hooks/useLive';
import type { InboxNotice, NoticeKind } from '@/lib/notices/notice';
import { planKeyIn } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { formatSpan, MINUTE, type Instant } from '@/lib/time';
import { radius, space, tones, type Tone } from '@/theme';
import { RsvpControl } from '../outings/RsvpControl';

const LOOKS: Record<
  NoticeKind,
  { icon: IconName; tone: Tone; asksRsvp?: true }
> = {
  planInvite: { icon: 'how-to-vote', tone: 'orange' },
  planActivity: { icon: 'groups', tone: 'sky' },
  planDecided: { icon: 'event', tone: 'mint', asksRsvp: true },
  pickNeeded: { icon: 'touch-app', tone: 'orange' },
  rsvpNudge: { icon: 'help-outline', tone: 'amber', asksRsvp: true },
  reminder: { icon: 'notifications-active', tone: 'amber', asksRsvp: true },
  booking: { icon: 'restaurant', tone: 'mint' },
  billNeedsYou: { icon: 'receipt-long', tone: 'orange' },
  seatRequest: { icon: 'person-add', tone: 'orange' },
  youOwe: { icon: 'payments', tone: 'amber' },
  billActivity: { icon: 'receipt-long', tone: 'sky' },
  reviewPrompt: { icon: 'star-outline', tone: 'amber' },
};

/** The RSVP, for as long as the result that the notice speaks of stands. */
function StandingResult({ notice }: { notice: InboxNotice }) {
  const key = planKeyIn(notice.path);
  const plan = useLive(key && planDoc(key)).data;
  if (
    !plan?.open ||
    !plan.decision ||
    (plan.decision.moved?.at ?? plan.decision.decidedAt) > notice.createdAt
  )
    return null;
  return (
    <>
      <Divider />
      <Column gap="none" style={styles.result}>
        <RsvpControl plan={plan} />
      </Column>
    </>
  );
}

type Props = { notice: InboxNotice; unread: boolean; now: Instant };

export function NoticeCard({ notice, unread, now }: Props) {
  const linkTo = useLinkTo();
  const { icon, tone, asksRsvp } = LOOKS[notice.kind];
  const age = now - notice.createdAt;
  return (
    <Card flush tone={unread ? 'orange' : undefined} style={styles.card}>
      <Touchable onPress={() => linkTo(notice.path)} style={styles.notice}>
        <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} color={tones[tone].solid} />
        </View>
        <Column gap="xs" grow>
          <Text variant="strong">{notice.title}</Text>
          <Text variant="secondary" color="muted">
            {notice.body}
          </Text>
          <Row>
            {unread && (
              <Text variant="overline" color="orange">
                New
              </Text>
            )}
            <Text variant="caption" color="muted">
              {age < MINUTE ? 'Just now' : `${formatSpan(age)} ago`}
            </Text>
          </Row>
        </Column>
      </Touchable>
      {asksRsvp && <StandingResult key={notice.path} notice={notice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
  },
  disc: { padding: space.sm, borderRadius: radius.round },
  result: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
