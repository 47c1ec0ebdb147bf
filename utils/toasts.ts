import Toast from 'react-native-toast-message';
import { describeError } from './describeError';
import { haptics } from './haptics';

export function toastDone(message: string): void {
  haptics.success();
  Toast.show({ type: 'done', text2: message, visibilityTime: 3000 });
}

export function toastProblem(message: string): void {
  haptics.failure();
  Toast.show({ type: 'problem', text2: message, visibilityTime: 6000 });
}

export const toastError = (error: unknown) =>
  toastProblem(describeError(error));

export function toastNotice(title: string, message: string): void {
  Toast.show({
    type: 'notice',
    text1: title,
    text2: message,
    visibilityTime: 4000,
  });
}

export function toastUndo(message: string, onUndo: () => void): void {
  Toast.show({
    type: 'notice',
    text2: message,
    visibilityTime: 7000,
    props: { onUndo },
  });
}
