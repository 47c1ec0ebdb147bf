import { StyleSheet } from 'react-native';
import { colors, opacity, radius } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: string;
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  filled,
  disabled,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        filled && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.input },
  disabled: { opacity: opacity.disabled },
});
