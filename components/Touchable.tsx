import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '@/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a thumb-sized target that shows a press. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
});
