import { Button } from '@/components/Button';
import { useCommand } from '@/hooks/useCommand';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import { countOf } from '@/lib/text';
import { toastDone } from '@/utils/toasts';

type Reply = { reminded: number };

type Reminder = {
  [N in CommandName]: CommandOutput<N> extends Reply ? N : never;
}[CommandName];

type Props<N extends Reminder> = {
  command: N;
  input: CommandInput<N>;
  label?: string;
};

/** The one control for chasing votes, RSVPs, claims and debts. */
export function RemindButton<N extends Reminder>({
  command,
  input,
  label = 'Remind',
}: Props<N>) {
  const { run, busy } = useCommand(command);

  async function remind() {
    const outcome = await run(input);
    if (!outcome.ok) return;
    const { reminded } = outcome.reply as Reply;
    toastDone(
      reminded > 0
        ? `Reminded ${countOf(reminded, 'person', 'people')}.`
        : 'There is nobody else to remind.',
    );
  }

  return (
    <Button
      small
      kind="tinted"
      tone="sky"
      icon="notifications-active"
      label={label}
      busy={busy}
      onPress={remind}
    />
  );
}
