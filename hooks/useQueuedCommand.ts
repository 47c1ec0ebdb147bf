import { useMemo } from 'react';
import type { CommandInput } from '@/lib/commands';
import type { Failure, QueuedChange } from '@/lib/queuedChange';
import type { DocRef } from '@/lib/refs';
import type { QueueableCommand } from '@/services/data/accountData';
import { useFailedChanges, useQueue } from './useQueue';
import { useSession } from './useSession';

const commandsTo = <N extends QueueableCommand, C extends QueuedChange>(
  changes: C[],
  name: N,
  path: string,
) =>
  changes.filter(
    (each): each is C & { input: CommandInput<N> } =>
      each.kind === 'command' && each.name === name && each.path === path,
  );

/**
 * Changes a document of the server's through the queue. `pending` holds the inputs, oldest
 * first, that its copy at `revision` may lack, for the screen to preview. The first may
 * be in that copy already, if the reply to it is late.
 */
export function useQueuedCommand<N extends QueueableCommand>(
  name: N,
  ref: DocRef<unknown>,
  revision: number,
) {
  const session = useSession();
  const failed = useFailedChanges(ref);
  const pending = useQueue(({ delivered, waiting }) =>
    commandsTo(
      [...delivered.filter((each) => each.revision > revision), ...waiting],
      name,
      ref.path,
    ).map(({ input }): CommandInput<N> => input),
  );
  const failures: (Failure & { input: CommandInput<N> })[] = useMemo(
    () => commandsTo(failed, name, ref.path),
    [failed, name, ref.path],
  );

  const send = (input: CommandInput<N>) => void session.send(ref, name, input);

  return { send, pending, failures };
}
