import { useRef, useState } from 'react';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import { newRequestId, sendCommand } from '@/services/commands';
import { describeError } from '@/utils/describeError';
import { toastProblem } from '@/utils/toasts';

type Outcome<T> = { ok: true; reply: T } | { ok: false; error?: unknown };

/**
 * Runs a server command and never throws. A failure is shown as a toast or,
 * with `inline`, left in `problem` for the screen to place.
 */
export function useCommand<N extends CommandName>(
  name: N,
  { inline = false } = {},
) {
  const [running, setRunning] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const inFlight = useRef(new Set<string>());
  const unanswered = useRef<{ asked: string; requestId: string } | null>(null);

  async function run(
    input: CommandInput<N>,
  ): Promise<Outcome<CommandOutput<N>>> {
    const asked = JSON.stringify(input);
    if (inFlight.current.has(asked)) return { ok: false };
    // Asking again after a failure is the same request: its first copy may have got through.
    const requestId =
      unanswered.current?.asked === asked
        ? unanswered.current.requestId
        : newRequestId();
    unanswered.current = null;
    inFlight.current.add(asked);
    setRunning((count) => count + 1);
    setProblem(null);
    try {
      return { ok: true, reply: await sendCommand(name, input, requestId) };
    } catch (error) {
      unanswered.current = { asked, requestId };
      (inline ? setProblem : toastProblem)(describeError(error));
      return { ok: false, error };
    } finally {
      inFlight.current.delete(asked);
      setRunning((count) => count - 1);
    }
  }

  return { run, busy: running > 0, problem };
}
