import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { accountCommands } from '@/lib/account/commands';
import { awaitCodeFor } from '@/services/signIn';

export function EmailStep({ lastEmail }: { lastEmail: string }) {
  const send = useCommand('sendSignInCode', { inline: true });
  const { control, handleSubmit } = useCheckedForm(
    accountCommands.sendSignInCode.input,
    { email: lastEmail },
  );
  const submit = handleSubmit(async ({ email }) => {
    const sent = await send.run({ email });
    if (sent.ok) awaitCodeFor(email, sent.reply.backup);
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        problem={send.problem}
        onSubmitEditing={() => submit()}
      />
      <Button label="Email me a code" busy={send.busy} onPress={submit} />
      {/* The email can arrive though the reply did not, and an earlier code may still work. */}
      {!!send.problem && (
        <Button
          kind="link"
          label="I already have a code"
          onPress={handleSubmit(({ email }) => awaitCodeFor(email))}
        />
      )}
    </>
  );
}
