import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import {
  GROUP_TYPE_LABELS,
  type Group,
  type GroupType,
} from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { Emblem } from './Emblem';

export const GROUP_ICONS: Record<GroupType, IconName> = {
  friends: 'celebration',
  family: 'family-restroom',
  office: 'work',
};

export function GroupList({ groups }: { groups: WithId<Group>[] }) {
  const { navigate } = useNavigation();
  return (
    <Section title="Your groups">
      <List>
        {groups.map(({ id, name, type, memberIds }) => (
          <ListRow
            key={id}
            leading={<Emblem icon={GROUP_ICONS[type]} />}
            title={name}
            hint={`${GROUP_TYPE_LABELS[type]} · ${countOf(memberIds.length, 'member')}`}
            onPress={() => navigate('Group', { groupId: id })}
          />
        ))}
      </List>
      <Row>
        <Button
          small
          grow
          kind="quiet"
          label="Create group"
          onPress={() => navigate('CreateGroup')}
        />
        <Button
          small
          grow
          kind="quiet"
          label="Join with code"
          onPress={() => navigate('Join', {})}
        />
      </Row>
    </Section>
  );
}
