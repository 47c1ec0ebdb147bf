import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/theme';
import { GuestSheet } from '../people/GuestSheet';
import { useOpenDraft } from './openDraft';

/** Stays above the lines for as long as taps on them are for someone else. */
export function ClaimingFor() {
  const draft = useOpenDraft({ urgent: true });
  const [naming, setNaming] = useState(false);
  const { other, uid, actFor } = draft;
  if (!other) return null;
  return (
    <Row gap="none" role="status" style={styles.strip}>
      <Avatar person={other} size={28} />
      <Text variant="label" grow numberOfLines={2} style={styles.words}>
        Claiming for {other.name}
      </Text>
      {other.guest && (
        <IconButton
          icon="edit"
          color={colors.sky}
          label="Name this guest"
          onPress={() => setNaming(true)}
        />
      )}
      <Button kind="link" label="Back to me" onPress={() => actFor(uid)} />
      {naming && (
        <GuestSheet
          party={draft}
          guest={other}
          onClose={() => setNaming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: tones.sky.edge,
    backgroundColor: tones.sky.fill,
  },
  words: { paddingLeft: space.sm },
});
