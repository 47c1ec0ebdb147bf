import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { describeError } from './describeError';
import { haptics } from './haptics';

let takenUntil = 0;

function show(
  message: string,
  look: ToastShowParams & { visibilityTime: number },
) {
  takenUntil = Date.now() + look.visibilityTime;
  Toast.show({ text2: message, ...look });
  // Unlike a browser, a phone does not read out an alert when it appears.
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastDone(message: string): void {
  haptics.success();
  show(message, { type: 'done', visibilityTime: 3000 });
}

export function toastProblem(message: string): void {
  haptics.failure();
  show(message, { type: 'problem', visibilityTime: 6000 });
}

export const toastError = (error: unknown) =>
  toastProblem(describeError(error));

/** Not read out, since it may arrive while the app is locked. */
export function toastNotice(title: string, message: string): void {
  // It must not replace an error or an Undo, and the inbox has it.
  if (Date.now() < takenUntil) return;
  Toast.show({
    type: 'notice',
    text1: title,
    text2: message,
    visibilityTime: 4000,
  });
}

export function toastUndo(message: string, onUndo: () => void): void {
  show(message, { type: 'notice', visibilityTime: 7000, props: { onUndo } });
}
