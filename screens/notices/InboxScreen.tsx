import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/Screen';
import { PageEnd } from '@/components/ShowMore';
import { StatePanel } from '@/components/StatePanel';
import { useNow } from '@/hooks/useNow';
import { usePaged } from '@/hooks/usePaged';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { inboxOf } from '@/lib/notices/refs';
import { deviceIsOnManilaTime } from '@/lib/time';
import { space } from '@/theme';
import { NoticeCard } from './NoticeCard';

const PAGE = 15;

/** The newest notices. Those after `seenAt` are unread. */
export function useInbox() {
  const { uid } = useSession();
  const { profile, write } = useProfile();
  return {
    ...usePaged((limit) => inboxOf(uid, limit), PAGE),
    seenAt: profile.data?.inboxSeenAt ?? 0,
    markSeen: (inboxSeenAt: number) => write({ inboxSeenAt }),
  };
}

// A new notice should come into view at the top, not hide above it.
const LET_LIST_MOVE = { disabled: true };

export function InboxScreen() {
  const now = useNow();
  const { state, rows, showMore, seenAt, markSeen } = useInbox();
  const [seenBefore] = useState(seenAt);

  const newest = rows[0]?.createdAt ?? 0;
  const focused = useIsFocused();
  const see = useEffectEvent((at: number) => at > seenAt && markSeen(at));
  useEffect(() => {
    if (focused) see(newest);
  }, [focused, newest]);

  return (
    <Screen
      list
      title="Inbox"
      subtitle={deviceIsOnManilaTime() ? undefined : 'Times are Manila time'}
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NoticeCard
            notice={item}
            unread={item.createdAt > seenBefore}
            now={now}
          />
        )}
        maintainVisibleContentPosition={LET_LIST_MOVE}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          state.status !== 'ready' ? null : (
            <StatePanel
              icon="notifications-none"
              title="Nothing yet"
              message="New plans, results, reminders and bills from your groups will show here."
            />
          )
        }
        ListFooterComponent={
          <PageEnd paged={{ state, showMore }} what="your notices" />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, paddingBottom: space.section },
});
