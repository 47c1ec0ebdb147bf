import type {
  CheckedInput,
  CommandName,
  CommandOutput,
  Commands,
} from '@/lib/commands';
import type { Instant } from '@/lib/time';
import type { Server } from './server';
import type { Tx } from './store';

export type OpenCall = Server & {
  now: Instant;
  address: string;
  requestId: string;
};

export type Call = OpenCall & {
  uid: string;
  /**
   * The command's one transaction. A repeat of the same request skips the work
   * and gets the first result, which is stored for a week: keep names out of it.
   */
  once<R>(work: (tx: Tx) => Promise<R>): Promise<R>;
};

export type Handler<N extends CommandName> = (
  input: CheckedInput<N>,
  call: Commands[N] extends { open: true } ? OpenCall : Call,
) => Promise<CommandOutput<N>>;

export type Handlers = { [N in CommandName]: Handler<N> };
