import { Button } from '@/components/Button';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import { afterQuietHours } from '@/lib/notices/quietHours';
import { countOf } from '@/lib/text';
import type { Instant } from '@/lib/time';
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

function describe({ reminded }: Reply, now: Instant) {
  if (reminded === 0) return 'There is nobody else to remind.';
  const people = countOf(reminded, 'person', 'people');
  return afterQuietHours(now) > now
    ? `The reminder goes out to ${people} at 8:00 am.`
    : `Reminded ${people}.`;
}

/** The one control for chasing votes, RSVPs, claims and debts. */
export function RemindButton<N extends Reminder>({
  command,
  input,
  label = 'Remind',
}: Props<N>) {
  const { run, busy } = useCommand(command);
  const now = useNow();

  async function remind() {
    const outcome = await run(input);
    if (!outcome.ok) return;
    toastDone(describe(outcome.reply as Reply, now));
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
