import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/List';
import { PlainList } from '@/components/PlainList';
import { Section } from '@/components/Section';
import { useIsGuest } from '@/hooks/useIsGuest';
import { describeGroup, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { askToSignIn } from '@/services/pass';
import { GROUP_ICONS } from '../groups/groupIcons';
import { Emblem } from './Emblem';

export function GroupList({ groups }: { groups: WithId<Group>[] }) {
  const { navigate } = useNavigation();
  const isGuest = useIsGuest();
  return (
    <Section title="Your groups">
      <PlainList>
        {groups.map(({ id, name, type, memberIds }) => (
          <ListRow
            key={id}
            leading={<Emblem icon={GROUP_ICONS[type]} />}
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
          onPress={() =>
            isGuest ? askToSignIn('to join with a code') : navigate('Join', {})
          }
        />
      </Row>
    </Section>
  );
}
