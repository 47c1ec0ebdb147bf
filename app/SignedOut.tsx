import { useSignal } from '@/hooks/useSignal';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignedOutLink } from '@/screens/links/SignedOutLink';
import { openedLink } from '@/services/openedLink';
import { AppFrame } from './AppFrame';

export function SignedOut() {
  const link = useSignal(openedLink);
  return (
    <AppFrame>
      {link ? <SignedOutLink path={link} /> : <SignInScreen />}
    </AppFrame>
  );
}
