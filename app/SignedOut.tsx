import { useSignal } from '@/hooks/useSignal';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { LinkIntro } from '@/screens/groups/LinkIntro';
import { openedLink } from '@/services/openedLink';
import { Stage } from './Stage';

export function SignedOut() {
  const link = useSignal(openedLink);
  return (
    <Stage>
      <SignInScreen intro={link ? <LinkIntro path={link} /> : undefined} />
    </Stage>
  );
}
