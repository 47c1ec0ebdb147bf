import uuid from 'react-native-uuid';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import { refuse } from '@/lib/refusal';
import { backend } from './backend';
import { online } from './connection';
import { createCommandSender } from './data/commandSender';

export const newRequestId = () => uuid.v4();

export async function sendCommand<N extends CommandName>(
  name: N,
  input: CommandInput<N>,
  requestId = newRequestId(),
): Promise<CommandOutput<N>> {
  if (!online.get())
    refuse(
      'unavailable',
      'Needs connection. Try again once you are back online.',
    );
  return createCommandSender(backend().functions)(name, input, requestId);
}
