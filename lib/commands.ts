import type { z } from 'zod/v3';
import { accountCommands } from './account/commands';
import { billCommands } from './bills/commands';
import { clockCommands } from './clock';
import { downloadCommands } from './downloads';
import { groupCommands } from './groups/commands';
import { guestCommands } from './guests/commands';
import { ledgerCommands } from './ledger/commands';
import { outingCommands } from './outings/commands';
import { payQrCommands } from './payqr/commands';
import { placeCommands } from './places/commands';
import { planCommands } from './plans/commands';
import { receiptCommands } from './receipts/commands';
import { reviewCommands } from './reviews/commands';

export const COMMANDS = {
  ...accountCommands,
  ...billCommands,
  ...clockCommands,
  ...downloadCommands,
  ...groupCommands,
  ...guestCommands,
  ...ledgerCommands,
  ...outingCommands,
  ...placeCommands,
  ...planCommands,
  ...receiptCommands,
  ...reviewCommands,
  ...payQrCommands,
};

export type Commands = typeof COMMANDS;
export type CommandName = keyof Commands;
export type CommandInput<N extends CommandName> = z.input<Commands[N]['input']>;
export type CheckedInput<N extends CommandName> = z.output<
  Commands[N]['input']
>;
export type CommandOutput<N extends CommandName> = Commands[N]['output'];

/** What travels to a callable. Copies with one `requestId` have one effect. */
export type Envelope = { name: string; requestId: string; input: unknown };
