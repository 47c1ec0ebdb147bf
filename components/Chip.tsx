import { StyleSheet } from 'react-native';
import { colors, opacity, radius, space, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  /** A tap takes it away. */
  removable?: boolean;
  /** Looks chosen, whatever a tap does. */
  lit?: boolean;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  selected,
  removable,
  lit = selected || removable,
  icon,
  disabled,
}: Props) {
  const ink = lit ? tones.orange.label : colors.text;
  const leading = selected ? 'check' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, lit && styles.lit, disabled && styles.disabled]}
    >
      {leading && <Icon name={leading} size={16} color={ink} />}
      <Text variant="label" style={{ color: ink }}>
        {label}
      </Text>
      {removable && <Icon name="close" size={16} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  lit: { borderColor: colors.orange, backgroundColor: tones.orange.fill },
  disabled: { opacity: opacity.disabled },
});
