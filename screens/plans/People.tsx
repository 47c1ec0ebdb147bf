import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { memberName, type Group } from '@/lib/groups/group';
import { colors, radius, space } from '@/theme';

const AT_FIRST = 12;

export function People({ group, ids }: { group: Group; ids: string[] }) {
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <Row wrap>
      {ids.slice(0, limit).map((id) => {
        const name = memberName(group, id);
        return (
          <Row key={id} style={styles.person}>
            <Avatar person={{ id, name }} size={24} />
            <Text variant="pill">{name}</Text>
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
  person: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.wash,
  },
});
