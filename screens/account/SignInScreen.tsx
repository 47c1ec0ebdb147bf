import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useCommand } from '@/hooks/useCommand';
import { signInWithCode } from '@/services/signIn';
import { describeError } from '@/utils/describeError';

/** `intro` takes the place of the tagline, as an invite's preview does. */
export function SignInScreen({ intro }: { intro?: ReactNode }) {
  const send = useCommand('sendSignInCode', { inline: true });
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState(false);
  const [problem, setProblem] = useState<string>();
  const check = (code: string) =>
    code.length === 6 &&
    signInWithCode(email, code).catch((error) =>
      setProblem(describeError(error)),
    );
  return (
    <CenteredScreen>
      <Column centered gap="xs">
        <Logo />
        <Text variant="hero">Salusalo</Text>
      </Column>
      {intro ?? (
        <Text color="muted" centered>
          From “where do we eat?” to “everyone has paid”.
        </Text>
      )}
      <Card>
        {sent ? (
          <TextField
            label="6-digit code"
            keyboardType="number-pad"
            problem={problem}
            onChangeText={check}
          />
        ) : (
          <>
            <TextField
              label="Email"
              inputMode="email"
              autoCapitalize="none"
              value={email}
              onChangeText={setEmail}
              problem={send.problem}
            />
            <Button
              label="Email me a code"
              busy={send.busy}
              onPress={async () => setSent((await send.run({ email })).ok)}
            />
          </>
        )}
      </Card>
    </CenteredScreen>
  );
}
