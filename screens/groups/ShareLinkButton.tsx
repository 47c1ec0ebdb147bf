import { IconButton } from '@/components/IconButton';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { landingMessage } from '@/lib/groups/messages';
import { groupsOf } from '@/lib/groups/refs';
import { backend } from '@/services/backend';
import { shareMessage } from '../sharing/shareMessage';
import { useInvite } from './useInvite';

type Props = {
  groupId: string | null;
  title: string;
  planId?: string | null;
  billId?: string;
};

/** Shares a link that joins the group if need be, then opens the bill or else the plan. */
export function ShareLinkButton({ groupId, title, planId, billId }: Props) {
  const groups = useLive(groupsOf(useSession().uid));
  const group = groups.data?.find(({ id }) => id === groupId);
  const invite = useInvite(group?.id).data;
  if (!group || !invite) return null;
  const landing = billId
    ? { bill: billId }
    : { group: group.id, plan: planId ?? undefined };
  const { publicUrl } = backend().config;
  return (
    <IconButton
      icon="share"
      label="Share link"
      onPress={() =>
        shareMessage(
          landingMessage(publicUrl, { ...group, invite }, title, landing),
        )
      }
    />
  );
}
