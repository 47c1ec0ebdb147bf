import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useAttempt } from '@/hooks/useAttempt';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { findCode } from '@/lib/account/fields';
import { BACKUP_DIGITS, CODE_DIGITS } from '@/lib/account/signInCode';
import { Refusal } from '@/lib/refusal';
import { newRequestId } from '@/services/commands';
import { awaitCodeFor, signInWithCode, type SentTo } from '@/services/signIn';
import { space, textStyles } from '@/theme';
import { toastDone } from '@/utils/toasts';

// An address gets few codes an hour, so impatient taps must not spend them all.
const RESEND_AFTER_SECONDS = 20;

type Props = SentTo & { onChangeEmail(): void };

export function CodeStep({ email, sentAt, backup, onChangeEmail }: Props) {
  const [typed, setTyped] = useState('');
  const [requestId, setRequestId] = useState(newRequestId);
  const check = useAttempt();
  const resend = useCommand('sendSignInCode', { inline: true });
  const waited = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const wait = check.problem ? 0 : RESEND_AFTER_SECONDS - waited;

  function startOver() {
    setTyped('');
    setRequestId(newRequestId());
  }

  const submit = (code: string) =>
    check.run(() =>
      signInWithCode({ email, code }, requestId).catch((error: unknown) => {
        const refusal = error instanceof Refusal && error.code;
        const outOfTries = refusal === 'resource-exhausted';
        if (outOfTries) awaitCodeFor(email, true);
        // A backup code stays, for its one wrong digit to be mended.
        if (outOfTries || (refusal === 'permission-denied' && !backup))
          startOver();
        throw error;
      }),
    );

  function type(text: string) {
    if (check.busy) return;
    const code = findCode(text, backup ? [BACKUP_DIGITS] : undefined);
    setTyped(code ?? text);
    if (code) void submit(code);
  }

  async function sendAgain() {
    check.clear();
    const sent = await resend.run({ email });
    if (!sent.ok) return;
    startOver();
    awaitCodeFor(email, sent.reply.backup);
    toastDone(
      sent.reply.mailed
        ? 'A new code is on its way.'
        : 'We emailed you in the last few minutes. Use the newest email.',
    );
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          Check your email
        </Text>
        <Text variant="secondary" color="muted">
          Enter the code sent to <Text variant="label">{email}</Text>
        </Text>
      </Column>
      {/* No maxLength, which would cut a pasted line short of its code. */}
      <TextField
        label={
          backup
            ? `${BACKUP_DIGITS}-digit backup code`
            : `${CODE_DIGITS}-digit code`
        }
        hint="Not there? Look in your spam folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={typed}
        problem={check.problem ?? resend.problem}
        onChangeText={type}
        onSubmitEditing={() => submit(typed)}
        style={[styles.digits, backup && styles.manyDigits]}
      />
      <Button label="Sign in" busy={check.busy} onPress={() => submit(typed)} />
      <Row wrap spread gap="none">
        <Button kind="link" label="Change email" onPress={onChangeEmail} />
        <Button
          kind="link"
          label={wait > 0 ? `New code in ${wait} s` : 'Send a new code'}
          disabled={wait > 0}
          busy={resend.busy}
          onPress={sendAgain}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontSize: textStyles.title.fontSize,
    fontWeight: textStyles.title.fontWeight,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
  manyDigits: { fontSize: textStyles.heading.fontSize, letterSpacing: 0 },
});
