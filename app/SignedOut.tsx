import { useSignal } from '@/hooks/useSignal';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignedOutLink } from '@/screens/links/SignedOutLink';
import { openedLink } from '@/services/openedLink';
import { Stage } from './Stage';

export function SignedOut() {
  const link = useSignal(openedLink);
  return (
    <Stage>{link ? <SignedOutLink path={link} /> : <SignInScreen />}</Stage>
  );
}
