import { Button } from '@/components/Button';
import { showMenu } from '@/components/Dialogs';
import { useAnswer } from '@/hooks/useAnswer';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import type { ChatReminder } from '@/lib/guests/reminders';
import { afterQuietHours } from '@/lib/notices/quietHours';
import { invitePath } from '@/lib/paths';
import { countOf } from '@/lib/text';
import type { Instant } from '@/lib/time';
import { backend } from '@/services/backend';
import { toastDone } from '@/utils/toasts';
import { useInvite } from '../sharing/links';
import { shareMessage } from '../sharing/shareMessage';

type Reply = { reminded: number };

type Reminder = {
  [N in CommandName]: CommandOutput<N> extends Reply ? N : never;
}[CommandName];

type Props<N extends Reminder> = {
  command: N;
  input: CommandInput<N>;
  label?: string;
  /** For the guests among those waited for. */
  forChat?: ChatReminder | null;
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
  forChat,
}: Props<N>) {
  const { run, busy } = useCommand(command);
  const now = useNow();
  const { group, bill: billId } = forChat?.landing ?? {};
  const invite = useInvite(group).data;
  const link =
    useAnswer('getBillLink', billId ? { billId } : null).data ?? invite;

  async function remind() {
    const outcome = await run(input);
    if (!outcome.ok) return;
    toastDone(describe(outcome.reply as Reply, now));
  }

  function chooseWhom({ words, landing }: ChatReminder) {
    const url = link
      ? ` ${backend().config.publicUrl}${invitePath(link.token, landing)}`
      : '';
    return showMenu(label, [
      {
        label: 'Remind guests in the chat',
        hint: words,
        icon: 'share',
        onPress: () => shareMessage(words + url),
      },
      {
        label: 'Remind those with accounts',
        hint: 'By mail and in the app',
        icon: 'notifications-active',
        onPress: remind,
      },
    ]);
  }

  return (
    <Button
      small
      kind="tinted"
      tone="sky"
      icon="notifications-active"
      label={label}
      busy={busy}
      onPress={() => (forChat ? chooseWhom(forChat) : remind())}
    />
  );
}
