import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type Person } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { memberName, type Group } from '@/lib/groups/group';
import { colors, radius, space } from '@/theme';

const AT_FIRST = 12;

export const personIn = (group: Group, id: string): Person => ({
  id,
  name: memberName(group, id),
});

/** The first few of these people, with me in front. */
export const facesOf = (group: Group, ids: string[], uid: string, most = 3) =>
  [...new Set([...(ids.includes(uid) ? [uid] : []), ...ids.slice(0, most)])]
    .slice(0, most)
    .map((id) => personIn(group, id));

/** "You, Ben and 4 more", by first names. */
export function nameSome(
  faces: Person[],
  total: number,
  uid: string,
  me = 'You',
) {
  const names = faces
    .slice(0, total > 3 ? 2 : 3)
    .map(({ id, name }) => (id === uid ? me : name.replace(/ [^(]*[^( ]/, '')));
  if (total > names.length) names.push(`${total - names.length} more`);
  const last = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : (last ?? '');
}

/** Decoration: say who they are in text nearby. Keeps its height with nobody in it. */
export const Faces = memo(function Faces({
  people,
  size,
}: {
  people: Person[];
  size: number;
}) {
  return (
    <View style={[styles.faces, { height: size }]}>
      {people.map((person) => (
        <View key={person.id} style={styles.face}>
          <Avatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}, isEqual);

export function People({ group, ids }: { group: Group; ids: string[] }) {
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <Row wrap>
      {ids.slice(0, limit).map((id) => {
        const person = personIn(group, id);
        return (
          <Row key={id} style={styles.person}>
            <Avatar person={person} size={24} />
            <Text variant="pill">{person.name}</Text>
          </Row>
        );
      })}
      {ids.length > limit && (
        <Button
          kind="link"
          label={`Show ${ids.length - limit} more`}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', alignItems: 'center', paddingRight: 5 },
  face: {
    marginRight: -5,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
  person: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.wash,
  },
});
