import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { useLive } from '@/hooks/useLive';
import { reviewsBy } from '@/lib/reviews/refs';
import { useBlocks } from './useBlocks';

function BlockedRow({ uid, onUnblock }: { uid: string; onUnblock(): void }) {
  // A block stores no name, so that none outlives its owner's account.
  const name = useLive(reviewsBy(uid, 1)).data?.[0]?.authorName ?? 'A diner';
  return (
    <ListRow
      leading={<Avatar person={{ id: uid, name }} />}
      title={name}
      trailing={
        <Button
          small
          kind="quiet"
          label="Unblock"
          aria-label={`Unblock ${name}`}
          onPress={onUnblock}
        />
      }
    />
  );
}

export function BlockedAuthorsScreen() {
  const { blockedIds, setBlocked } = useBlocks();
  return (
    <Screen title="Blocked reviewers" subtitle="They are not told">
      {blockedIds.length === 0 ? (
        <StatePanel
          icon="block"
          title="Nobody is blocked"
          message="To stop seeing someone’s reviews, open the menu on one of them and choose Block."
        />
      ) : (
        <List>
          {blockedIds.map((uid) => (
            <BlockedRow
              key={uid}
              uid={uid}
              onUnblock={() => setBlocked(uid, false)}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}
