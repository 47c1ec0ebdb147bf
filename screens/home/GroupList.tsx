import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { List, ListRow, PlainList } from '@/components/List';
import { Logo } from '@/components/Logo';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { describeGroup, GROUP_ICONS, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { colors, radius, space, tones } from '@/theme';

function IconTile({ icon }: { icon: IconName }) {
  return (
    <View style={styles.emblem}>
      <Icon name={icon} size={24} color={colors.orange} />
    </View>
  );
}

export function GroupList({ groups }: { groups: WithId<Group>[] }) {
  const { navigate } = useNavigation();
  return (
    <Section title="Your groups">
      <PlainList>
        {groups.map(({ id, name, type, memberIds }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={GROUP_ICONS[type]} />}
            title={name}
            hint={describeGroup(type, memberIds.length)}
            onPress={() => navigate('Group', { groupId: id })}
          />
        ))}
      </PlainList>
      <Row>
        <Button
          grow
          kind="link"
          label="Create group"
          onPress={() => navigate('CreateGroup')}
        />
        <Button
          grow
          kind="link"
          label="Join with code"
          onPress={() => navigate('Join', {})}
        />
      </Row>
    </Section>
  );
}

const FEATURES = [
  {
    icon: 'link',
    title: 'Invite with one link',
    hint: 'Drop it in your group chat.',
  },
  {
    icon: 'how-to-vote',
    title: 'Vote on where and when',
    hint: 'Everyone taps what works.',
  },
  {
    icon: 'receipt-long',
    title: 'Split from the receipt',
    hint: 'Each pays for what they had.',
  },
] as const;

/** Home for someone in no group. */
export function Welcome() {
  const { navigate } = useNavigation();
  return (
    <>
      <Column centered gap="sm" style={styles.hero}>
        <Logo />
        <Text role="heading" aria-level={2} variant="title" centered>
          Who do you eat with?
        </Text>
        <Text color="muted" centered>
          Start a group for your friends, family or lunch crew, or join theirs.
        </Text>
      </Column>
      <List>
        {FEATURES.map(({ icon, ...words }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...words} />
        ))}
      </List>
      <Button label="Create group" onPress={() => navigate('CreateGroup')} />
      <Button
        kind="quiet"
        label="Join with code"
        onPress={() => navigate('Join', {})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emblem: {
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: tones.orange.fill,
  },
  hero: { padding: space.md },
});
