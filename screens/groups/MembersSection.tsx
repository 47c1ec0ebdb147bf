import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/List';
import { PlainList } from '@/components/PlainList';
import { Section } from '@/components/Section';
import { organizerFirst, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { MemberRow } from './MemberRow';

const MOST_SHOWN = 8;

export function MembersSection({ group }: { group: WithId<Group> }) {
  const { navigate } = useNavigation();
  const members = organizerFirst(group);
  return (
    <Section title="Members">
      <PlainList>
        {members.slice(0, MOST_SHOWN).map((member) => (
          <MemberRow key={member.id} group={group} member={member} />
        ))}
        {members.length > MOST_SHOWN && (
          <ListRow
            title={`See all ${members.length}`}
            color="sky"
            onPress={() => navigate('Members', { groupId: group.id })}
          />
        )}
      </PlainList>
    </Section>
  );
}
