import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';

const shareKey = z.object({
  billId: idField,
  dinerId: idField,
  revision: revisionField,
});

export const settleCommands = {
  markPaid: command()(shareKey),
  markReceived: command()(shareKey),
};
