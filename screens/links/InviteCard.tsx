import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { describeGroup, GROUP_ICONS } from '@/lib/groups/group';
import { GROUP_FULL, isFull } from '@/lib/groups/roster';
import type { GroupPreview } from '@/lib/links/preview';
import { colors, radius, tones } from '@/theme';

export function InviteCard({ preview }: { preview: GroupPreview }) {
  const { name, type, memberCount, organizerName } = preview;
  return (
    <Card tone="orange" testID="invite-preview">
      <Row gap="md">
        <View style={styles.badge}>
          <Icon name={GROUP_ICONS[type]} size={28} color={colors.orange} />
        </View>
        <Column gap="none" grow>
          <Text variant="overline" color="orange">
            You are invited to
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {describeGroup(type, memberCount)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Avatar person={{ id: organizerName, name: organizerName }} size={28} />
        <Text variant="secondary" color="muted" grow>
          Organized by <Text variant="label">{organizerName}</Text>
        </Text>
      </Row>
      {isFull(memberCount) && <Banner tone="amber" message={GROUP_FULL} />}
    </Card>
  );
}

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

const styles = StyleSheet.create({
  badge: {
    padding: 14,
    borderRadius: radius.dialog,
    backgroundColor: tones.orange.fill,
  },
});
