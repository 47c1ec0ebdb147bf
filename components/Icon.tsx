import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export type IconProps = { name: IconName; size?: number; color?: string };

/** Decoration: the control around it carries the name. Its box is held while the font loads. */
export function Icon({ name, size = 20, color = colors.muted }: IconProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
