import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  opacity,
  radius,
  size,
  space,
  tones,
  type Tone,
} from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'solid' | 'tinted' | 'quiet' | 'link';

type Props = Omit<TouchableProps, 'children' | 'onPress'> & {
  label: string;
  onPress(): unknown;
  /** One `solid` button to a screen: its main action. */
  kind?: Kind;
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  /** The height for buttons inside cards. */
  small?: boolean;
  grow?: boolean;
};

function paint(kind: Kind, tone: Tone) {
  const { solid, fill, edge, label } = tones[tone];
  return {
    solid: { fill: solid, edge: solid, ink: colors.onAccent },
    tinted: { fill, edge, ink: label },
    quiet: { fill: colors.input, edge: colors.input, ink: colors.text },
    link: { fill: colors.clear, edge: colors.clear, ink: label },
  }[kind];
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  tone,
  icon,
  busy,
  small,
  grow,
  disabled,
  style,
  ...rest
}: Props) {
  const { fill, edge, ink } = paint(
    kind,
    tone ?? (kind === 'link' ? 'sky' : 'orange'),
  );
  const compact = small || kind === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        { backgroundColor: fill, borderColor: edge },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        centered
        style={{ color: ink }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    maxWidth: '100%',
  },
  full: { minHeight: size.button, paddingHorizontal: space.lg },
  compact: { paddingHorizontal: space.md },
  grow: { flex: 1, alignSelf: 'stretch' },
  disabled: { opacity: opacity.disabled },
});
