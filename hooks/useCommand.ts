import {
  useIsMutating,
  useMutation,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useId } from 'react';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import { newRequestId, sendCommand } from '@/services/commands';
import { askToSignIn, needsSignIn } from '@/services/pass';
import { describeError } from '@/utils/describeError';
import { toastError } from '@/utils/toasts';

type Outcome<T> = { ok: true; reply: T } | { ok: false; error?: unknown };

type Request<Input = unknown> = { input: Input; requestId: string };

/**
 * Runs a server command and never throws. A failure is shown as a toast or,
 * with `inline`, left in `problem` for the screen to place.
 */
export function useCommand<N extends CommandName>(
  name: N,
  { inline = false } = {},
) {
  const mutations = useQueryClient().getMutationCache();
  const mutationKey = [name, useId()];
  const { mutateAsync, error } = useMutation({
    mutationKey,
    mutationFn: ({ input, requestId }: Request<CommandInput<N>>) =>
      sendCommand(name, input, requestId),
    onError: inline ? undefined : toastError,
    // Offline it should fail and say so, not wait.
    networkMode: 'always',
  });

  async function run(
    input: CommandInput<N>,
  ): Promise<Outcome<CommandOutput<N>>> {
    if (needsSignIn(name)) {
      askToSignIn();
      return { ok: false };
    }
    const earlier = mutations
      .findAll({ mutationKey: [name] })
      .map(({ state }) => state as MutationState<unknown, Error, Request>);
    const same = earlier.filter(({ variables }) =>
      isEqual(variables?.input, input),
    );
    if (same.some(({ status }) => status === 'pending')) return { ok: false };
    // Asking again after a failure, from any screen, is the same request: its first copy may have got through.
    const failed = same.find(
      (each) => each === earlier.at(-1) && each.status === 'error',
    );
    const requestId = failed?.variables?.requestId ?? newRequestId();
    try {
      return { ok: true, reply: await mutateAsync({ input, requestId }) };
    } catch (error) {
      return { ok: false, error };
    }
  }

  return {
    run,
    busy: useIsMutating({ mutationKey }) > 0,
    problem: inline && error ? describeError(error) : null,
  };
}
