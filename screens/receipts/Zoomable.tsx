import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { withinZoom, type ZoomableProps } from './zoom';

const UNMEASURED = { width: 0, height: 0 };

export function Zoomable({ zoom, focus, onZoom, children }: ZoomableProps) {
  const frame = useSharedValue(UNMEASURED);
  const content = useSharedValue(UNMEASURED);
  const scale = useSharedValue(zoom);
  // From the centre, before scaling, so that a zoom keeps the same spot in view.
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const reach = useDerivedValue(() => {
    const along = (side: 'width' | 'height') =>
      Math.max(0, content.get()[side] - frame.get()[side] / scale.get()) / 2;
    return { x: along('width'), y: along('height') };
  });
  const offset = useDerivedValue(() => ({
    x: clamp(x.get(), -reach.get().x, reach.get().x),
    y: clamp(y.get(), -reach.get().y, reach.get().y),
  }));

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      scale.set(withinZoom(scale.get() * scaleChange)),
    )
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      x.set(offset.get().x + changeX / scale.get());
      y.set(offset.get().y + changeY / scale.get());
    })
    .onEnd(({ velocityX, velocityY }) => {
      const glide = (velocity: number, limit: number) =>
        withDecay({ velocity: velocity / scale.get(), clamp: [-limit, limit] });
      x.set(glide(velocityX, reach.get().x));
      y.set(glide(velocityY, reach.get().y));
    });

  const placed = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: offset.get().x },
      { translateY: offset.get().y },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
          style={styles.frame}
        >
          <Animated.View
            onLayout={({ nativeEvent: { layout } }) => {
              content.set(layout);
              y.set((0.5 - focus) * layout.height);
            }}
            style={placed}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
