import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { IconButton } from '@/components/IconButton';
import { useAnswer } from '@/hooks/useAnswer';
import { useLive } from '@/hooks/useLive';
import { useIsGuest, useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { groupsOf, inviteOf } from '@/lib/groups/refs';
import { maySendLink } from '@/lib/guests/seats';
import { billMessage } from '@/lib/links/messages';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { colors, radius, space } from '@/theme';
import { shareMessage } from './shareMessage';

/** A group's code and token. A guest is never given them. */
export function useInvite(groupId: string | null | undefined) {
  const isGuest = useIsGuest();
  return useLive(groupId && !isGuest ? inviteOf(groupId) : null);
}

export function useMaySendLink(bill: Bill | null): boolean {
  const { uid } = useSession();
  const group = useLive(groupsOf(uid)).data?.find(
    ({ id }) => id === bill?.groupId,
  );
  return !!bill && maySendLink(bill, group, uid);
}

/** The token of a bill's own link. Fetched ahead, since a browser opens its share sheet only straight after a tap. */
export function useBillLink(bill: WithId<Bill> | null): string | null {
  const wanted = useMaySendLink(bill) && bill ? { billId: bill.id } : null;
  return useAnswer('getBillLink', wanted).data?.token ?? null;
}

/** Shares a bill's facts, and the link that admits to that bill alone. */
export function ShareLinkButton({ bill }: { bill: WithId<Bill> }) {
  const token = useBillLink(bill);
  if (!token) return null;
  return (
    <IconButton
      icon="share"
      label="Share link"
      onPress={() =>
        shareMessage(billMessage(backend().config.publicUrl, token, bill))
      }
    />
  );
}

type LinkQrProps = { link: string; label: string; size: number };

export function LinkQr({ link, label, size }: LinkQrProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={link} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.paper,
  },
});
