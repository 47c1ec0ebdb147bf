import type { z } from 'zod/v3';

export const REGION = 'asia-east1';

/** Commands share these few callables, and so share their cold starts. */
export type Callable = 'api' | 'search' | 'scan';

type CommandOptions = {
  callable?: Callable;
  /** May be sent before sign-in. */
  open?: true;
  /** A guest's pass may send it. Any other command needs an account. */
  pass?: true;
};

export type CommandSpec = CommandOptions & {
  input: z.ZodTypeAny;
  output?: unknown;
};

/** Declares a command for both sides: `command<Reply>()(inputSchema)`. */
export function command<Output = void>() {
  return <
    Input extends z.ZodTypeAny,
    const Options extends CommandOptions = object,
  >(
    input: Input,
    options?: Options,
  ) => ({ input, ...options }) as Options & { input: Input; output: Output };
}
