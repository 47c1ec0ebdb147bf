import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Avatar, type Person } from '@/components/Avatar';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shortName } from '@/lib/bills/wording';
import { isPass, shownName } from '@/lib/guests/pass';
import { colors, radius, space } from '@/theme';

const AVATAR = 36;
const MOST_IN_A_GRID = 15;

type Props = Person & {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  /** Under the face, where a whole name seldom fits. */
  caption: string;
  /** For a screen reader, if not the name. */
  label?: string;
  /** In place of the initial. */
  icon?: IconName;
  /** Who holds their seat. A guest who came by a link is marked. */
  uid?: string | null;
  /** They have finished claiming. */
  done?: boolean;
  onPress(id: string): unknown;
};

export const Face = memo(function Face(props: Props) {
  const {
    id,
    name,
    uid = null,
    role,
    chosen,
    caption,
    label,
    icon,
    done,
  } = props;
  const leftOut = role === 'checkbox' && !chosen;
  const symbol = leftOut ? 'add' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      aria-label={label ?? shownName(name, uid)}
      style={styles.face}
      onPress={() => props.onPress(id)}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        {symbol ? (
          <View style={styles.disc}>
            <Icon name={symbol} color={leftOut ? colors.muted : colors.text} />
          </View>
        ) : (
          <Avatar person={{ id, name }} size={AVATAR} />
        )}
        {!!uid && isPass(uid) && (
          <View style={styles.tag}>
            <Text
              variant="caption"
              allowFontScaling={false}
              style={styles.tagText}
            >
              guest
            </Text>
          </View>
        )}
        {done && (
          <View style={styles.badge}>
            <Icon name="check-circle" size={16} color={colors.mint} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={chosen ? 'text' : 'muted'}
        numberOfLines={1}
      >
        {caption}
      </Text>
    </Touchable>
  );
});

/** One row of faces, of which one is chosen. */
export function FaceRow(props: { label: string; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        {props.children}
      </View>
    </ScrollView>
  );
}

export const FaceGrid = (props: ViewProps) => (
  <View style={styles.grid} {...props} />
);

type PickerProps = {
  label: string;
  people: Pick<Props, 'id' | 'name' | 'uid'>[];
  chosenId?: string | null;
  problem?: string;
  onChoose(id: string): unknown;
};

export function PersonPicker({
  label,
  people,
  chosenId,
  problem,
  onChoose,
}: PickerProps) {
  const faces = people.map(({ id, name, uid }) => (
    <Face
      key={id}
      id={id}
      name={name}
      uid={uid}
      role="radio"
      caption={shortName(name, people)}
      chosen={id === chosenId}
      onPress={onChoose}
    />
  ));
  return (
    <Column gap="xs">
      <Text variant="label" color="muted" aria-hidden>
        {label}
      </Text>
      {people.length > MOST_IN_A_GRID ? (
        <FaceRow label={label}>{faces}</FaceRow>
      ) : (
        <FaceGrid role="radiogroup" aria-label={label}>
          {faces}
        </FaceGrid>
      )}
      {!!problem && (
        <Text role="alert" variant="secondary" color="red">
          {problem}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  face: {
    minWidth: 59,
    maxWidth: 92,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radius.round,
  },
  chosen: { borderColor: colors.orange },
  disc: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.input,
  },
  tag: {
    position: 'absolute',
    bottom: -3,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.input,
  },
  tagText: { fontSize: 10, lineHeight: 13 },
  badge: {
    position: 'absolute',
    right: -3,
    top: -2,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
