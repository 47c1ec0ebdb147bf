import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  type ViewProps,
} from 'react-native';
import { motion } from '@/theme';

const glide = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    useNativeDriver: Platform.OS !== 'web',
  });

const ANIMATIONS = {
  enter: (value: Animated.Value) => glide(value, 1, motion.enterMs),
  pulse: (value: Animated.Value) =>
    Animated.loop(
      Animated.sequence([
        glide(value, 1, motion.pulseMs / 2),
        glide(value, 0.4, motion.pulseMs / 2),
      ]),
    ),
};

/** A value that starts at 0, and goes straight to 1 for people who ask for less motion. */
export function useMotion(kind: keyof typeof ANIMATIONS): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = ANIMATIONS[kind](value);
    animation.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!reduced) return;
      animation.stop();
      value.setValue(1);
    });
    return () => animation.stop();
  }, [kind, value]);
  return value;
}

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
