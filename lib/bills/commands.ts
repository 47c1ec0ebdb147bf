import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';

export const billCommands = {
  createBill: command<{ billId: string }>()(
    z.object({ groupId: idField, planId: idField }),
  ),
  finalizeBill: command()(
    z.object({ billId: idField, revision: revisionField }),
  ),
};
