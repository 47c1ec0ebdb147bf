import { SignInScreen } from '@/screens/account/SignInScreen';
import { Stage } from './Stage';

export function SignedOut() {
  return (
    <Stage>
      <SignInScreen />
    </Stage>
  );
}
