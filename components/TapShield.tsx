import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createSignal } from '@/lib/signal';
import { TopLayer } from './TopLayer';

// Longer than the gap in a double tap, and shorter than reading a new control and aiming at it.
const SHIELD_MS = 450;
// A repeated tap lands within half of this from the first.
const SHIELD_SIZE = 64;
// Long enough for the server's answer to a tap to rearrange a list.
const FOLLOW_MS = 2000;

type Point = { x: number; y: number };

let thumb: (Point & { control: View | null }) | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;
const shield = createSignal<Point | null>(null);

function isUnderThumb(view: View): boolean {
  if (!thumb) return false;
  const { left, right, top, bottom } = view.getBoundingClientRect();
  const { x, y } = thumb;
  return x >= left - 1 && x <= right + 1 && y >= top - 1 && y <= bottom + 1;
}

/** For whatever replaces all that is in view: a screen or a sheet. */
export function shieldThumb(): void {
  if (!thumb) return;
  thumb.control = null;
  shield.set(thumb);
  clearTimeout(lowering);
  lowering = setTimeout(() => shield.set(null), SHIELD_MS);
}

/** For a control that has just appeared, or now does something else. */
export function shieldIfUnderThumb(control: View | null): void {
  if (control && isUnderThumb(control)) shieldThumb();
}

/** Once the tapped control has gone or slid away, something else is in its place. */
export function shieldIfMoved(): void {
  if (thumb?.control && !isUnderThumb(thumb.control)) shieldThumb();
}

export function noteTap(
  event: GestureResponderEvent | undefined,
  control: View | null = null,
): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A key or a screen reader presses with no thumb.
  const tap = (thumb = x || y ? { x, y, control } : null);
  const until = performance.now() + FOLLOW_MS;
  // No layout event tells a view that its parent has moved.
  function follow() {
    if (thumb !== tap || !tap?.control) return;
    shieldIfMoved();
    if (performance.now() < until) requestAnimationFrame(follow);
    else tap.control = null;
  }
  follow();
}

/**
 * When something else comes under the spot that was last tapped, covers that
 * spot for a moment. Taps elsewhere, or on a control that stayed put, go through.
 */
export function TapShield() {
  const at = useSyncExternalStore(shield.subscribe, shield.get);
  return (
    at && (
      <TopLayer>
        <View
          aria-hidden
          testID="tap-shield"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: at.x, top: at.y }]}
        />
      </TopLayer>
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    margin: -SHIELD_SIZE / 2,
  },
});
