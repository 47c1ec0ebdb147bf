import { useQuery } from '@tanstack/react-query';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import type { Loadable } from '@/lib/loadable';
import { sendCommand } from '@/services/commands';
import { useOnline } from './useOnline';

/** The reply to a command that only reads, such as a search. Null waits. */
export function useAnswer<N extends CommandName>(
  name: N,
  input: CommandInput<N> | null,
): Loadable<CommandOutput<N>> & { error?: unknown } {
  const online = useOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [name, input],
    queryFn: () => sendCommand(name, input as CommandInput<N>),
    enabled: online && input !== null,
    // `sendCommand` does its own retrying and connection check.
    retry: false,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  });
  const retry = () => void refetch();
  if (error && online && !isFetching) return { status: 'failed', error, retry };
  if (data !== undefined) return { status: 'ready', data, retry };
  return { status: online ? 'loading' : 'offline', retry };
}
