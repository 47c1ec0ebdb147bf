import { List, ListRow } from '@/components/List';

/** For someone whose first sight of the app is an invite. */
export function WhatMembersDo() {
  return (
    <List>
      <ListRow
        icon="how-to-vote"
        title="Vote on where and when"
        hint="Tap every option that works for you."
      />
      <ListRow
        icon="event-available"
        title="Say if you are coming"
        hint="Everyone sees the same plan."
      />
      <ListRow
        icon="receipt-long"
        title="Pay for what you had"
        hint="Claim your lines on the receipt."
      />
    </List>
  );
}
