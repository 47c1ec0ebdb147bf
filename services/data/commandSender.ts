import { httpsCallable, type Functions } from 'firebase/functions';
import pRetry from 'p-retry';
import type { CommandSpec } from '@/lib/command';
import {
  COMMANDS,
  type CommandInput,
  type CommandName,
  type CommandOutput,
  type Envelope,
} from '@/lib/commands';
import { Refusal, type RefusalCode } from '@/lib/refusal';

const TIMEOUT_MS = { api: 20_000, search: 20_000, scan: 120_000 };

function asRefusal(error: unknown): unknown {
  const { details } = error as {
    details?: { code: RefusalCode; sentence?: string };
  };
  return details?.sentence
    ? new Refusal(details.code, details.sentence)
    : error;
}

/** Sends a command, and again under the same `requestId` if no answer comes. */
export function createCommandSender(functions: Functions) {
  return <N extends CommandName>(
    name: N,
    input: CommandInput<N>,
    requestId: string,
  ) => {
    const { callable = 'api' }: CommandSpec = COMMANDS[name];
    const call = httpsCallable<Envelope, CommandOutput<N>>(
      functions,
      callable,
      { timeout: TIMEOUT_MS[callable] },
    );
    // The SDK would send an absent field as null, which is a different thing to a schema.
    const envelope = {
      name,
      requestId,
      input: JSON.parse(JSON.stringify(input)),
    };
    return pRetry(
      () =>
        call(envelope).then(
          ({ data }) => data,
          (error) => Promise.reject(asRefusal(error)),
        ),
      {
        retries: 2,
        minTimeout: 400,
        randomize: true,
        shouldRetry: ({ error }) => !(error instanceof Refusal),
      },
    );
  };
}
