// A browser's only haptic is the full vibration motor, which is too much for a tap.
export const haptics = { tap() {}, success() {}, failure() {} };
