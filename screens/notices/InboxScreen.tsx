import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useNow } from '@/hooks/useNow';
import { deviceIsOnManilaTime } from '@/lib/time';
import { space } from '@/theme';
import { NoticeCard } from './NoticeCard';
import { INBOX_PAGE, useInbox } from './useInbox';

// A new notice should come into view at the top, not hide above it.
const LET_LIST_MOVE = { disabled: true };

export function InboxScreen() {
  const now = useNow();
  const [limit, setLimit] = useState(INBOX_PAGE);
  const { notices, seenAt, markSeen } = useInbox(limit);
  const [seenBefore] = useState(seenAt);

  // The list stays up while a longer one loads.
  const [shown, setShown] = useState(notices.data);
  if (notices.data && notices.data !== shown) setShown(notices.data);

  const newest = shown?.[0]?.createdAt ?? 0;
  const focused = useIsFocused();
  const see = useEffectEvent((at: number) => at > seenAt && markSeen(at));
  useEffect(() => {
    if (focused) see(newest);
  }, [focused, newest]);

  const unloaded = notices.status !== 'ready' && (
    <Unloaded state={notices} what={shown ? 'older notices' : 'your inbox'} />
  );
  const more = shown?.length === limit && (
    <Button
      kind="quiet"
      label="Show more"
      onPress={() => setLimit(limit + 2 * INBOX_PAGE)}
    />
  );

  return (
    <Screen
      list
      title="Inbox"
      subtitle={deviceIsOnManilaTime() ? undefined : 'Times are Manila time'}
    >
      <FlashList
        data={shown}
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
          shown && (
            <StatePanel
              icon="notifications-none"
              title="Nothing yet"
              message="New plans, results, reminders and bills from your groups will show here."
            />
          )
        }
        ListFooterComponent={unloaded || more || null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, paddingBottom: space.section },
});
