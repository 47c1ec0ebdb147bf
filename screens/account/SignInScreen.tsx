import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { Logo, Splash } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useSignal } from '@/hooks/useSignal';
import { HOUR } from '@/lib/time';
import { lapsedEmail } from '@/services/session';
import { awaitedCode } from '@/services/signIn';
import { signOutMessage } from '@/services/signOut';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LegalLinks } from './LegalLinks';
import { ProviderButtons } from './ProviderButtons';

/** `intro` takes the place of the tagline, as an invite's preview does. */
export function SignInScreen({ intro }: { intro?: ReactNode }) {
  const awaited = useSignal(awaitedCode);
  const message = useSignal(signOutMessage);
  const lapsed = useSignal(lapsedEmail);
  const now = useNow();
  const [mistyped, setMistyped] = useState<string>();
  useEffect(() => () => signOutMessage.set(null), []);

  if (awaited === undefined) return <Splash />;
  const awaitsCode = awaited && now < awaited.sentAt + HOUR;
  // The code step opens the keyboard, which must not cover its field.
  const roomy = !intro && !awaitsCode;
  return (
    <CenteredScreen>
      <Column centered gap="xs">
        <Logo size={roomy ? 72 : 48} />
        <Text role="heading" aria-level={1} variant={roomy ? 'hero' : 'title'}>
          Salusalo
        </Text>
        {roomy && (
          <Text color="muted" centered>
            From “where do we eat?”{'\n'}to “everyone has paid”.
          </Text>
        )}
      </Column>
      {intro}
      {!!message && !awaited && <Banner tone="sky" message={message} />}
      {!!lapsed && !awaitsCode && (
        <Banner
          tone="sky"
          message="Please sign in again. Anything that you have not sent yet is kept on this device."
        />
      )}
      <Card>
        {awaitsCode ? (
          <CodeStep
            {...awaited}
            onChangeEmail={() => {
              setMistyped(awaited.email);
              awaitedCode.set(null);
            }}
          />
        ) : (
          <>
            <EmailStep lastEmail={awaited?.email ?? mistyped ?? lapsed ?? ''} />
            <ProviderButtons />
          </>
        )}
      </Card>
      <Column gap="none">
        <Text variant="secondary" color="muted" centered>
          By signing in you accept the terms.
        </Text>
        <LegalLinks />
      </Column>
    </CenteredScreen>
  );
}
