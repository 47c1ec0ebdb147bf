import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { planMessage, planWords } from '@/lib/links/messages';
import { voterIdsOf } from '@/lib/plans/voting';
import { backend } from '@/services/backend';
import { colors, radius, space } from '@/theme';
import { useInvite } from '../sharing/links';
import { shareMessage } from '../sharing/shareMessage';
import type { PlanView } from './planView';

/** The plan in words that need no tap, then the link that joins the group and opens it. Null for a guest, who has no link to give. */
export function useTellTheChat({ group, plan }: PlanView) {
  const invite = useInvite(group.id).data;
  if (!invite) return null;
  return () =>
    shareMessage(
      planMessage(backend().config.publicUrl, { ...group, invite }, plan),
    );
}

/** Where New plan ends. */
export function ShareSheet({
  view,
  onClose,
}: {
  view: PlanView;
  onClose(): void;
}) {
  const { group, plan } = view;
  const tellTheChat = useTellTheChat(view);
  return (
    <Sheet
      title={plan.decision ? 'Your invitation is ready' : 'Your vote is open'}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share"
            label="Tell the chat"
            busy={!tellTheChat}
            onPress={() => tellTheChat?.().then(onClose)}
          />
          <Button kind="link" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text style={styles.bubble}>
        {planWords(group.name, plan)}{' '}
        <Text color="sky">{backend().config.publicUrl}/…</Text>
      </Text>
      <Text variant="secondary" color="muted">
        {voterIdsOf(group).length > 1 && `We have told ${group.name}. `}
        Anyone who gets this link can join the group.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: space.lg,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
});
