import { useMutation } from '@tanstack/react-query';
import { describeError } from '@/utils/describeError';

/** One attempt at a time at more than a command, with its failure as a sentence to show inline. */
export function useAttempt() {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (attempt: () => Promise<void>) => attempt(),
    // Offline it should fail and say so, not wait.
    networkMode: 'always',
  });
  return {
    run: (attempt: () => Promise<void>) => isPending || mutate(attempt),
    busy: isPending,
    problem: error && describeError(error),
    clear: reset,
  };
}
