import { Animated, type ViewProps } from 'react-native';
import { motion } from '@/theme';
import { useMotion } from './motion';

/** Fades in while rising. */
export function Appear({
  rise = motion.rise,
  style,
  ...rest
}: ViewProps & { rise?: number }) {
  const progress = useMotion('enter');
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [rise, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...rest}
    />
  );
}
