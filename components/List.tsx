import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, space, type ColorName } from '@/theme';
import { Beside } from './Beside';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Words = {
  title: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  color?: ColorName;
};

/** A card of rows with hairlines between them. */
export function List({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

function RowWords({
  title,
  hint,
  icon,
  leading,
  color,
  trailing,
}: Words & { trailing?: ReactNode }) {
  return (
    <>
      {icon ? (
        <Icon name={icon} size={22} color={color && colors[color]} />
      ) : (
        leading
      )}
      <Beside grow trailing={trailing}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        )}
      </Beside>
    </>
  );
}

/** A row with `onPress` is one control, so its `trailing` must not be another. */
export function ListRow({
  onPress,
  trailing,
  ...words
}: Words & { onPress?(): unknown; trailing?: ReactNode }) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowWords {...words} trailing={trailing} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowWords
        {...words}
        trailing={
          trailing === undefined ? <Icon name="chevron-right" /> : trailing
        }
      />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...words
}: Words & {
  value: boolean;
  onChange(on: boolean): unknown;
  disabled?: boolean;
}) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={words.title}
      accessibilityHint={words.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.disabled,
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** Rows straight on the page, for what should not compete with a screen's cards. */
export function PlainList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.inputEdge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.orange },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  disabled: { opacity: opacity.disabled },
  // A row's own padding stands in for the screen's gutter.
  list: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});

/** For a row of a `List` that draws its own content. */
export const listRowStyle = styles.row;
