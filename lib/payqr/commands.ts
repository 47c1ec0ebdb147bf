import { z } from 'zod/v3';
import { command } from '../command';
import { photoField } from '../photos';

export const payQrCommands = {
  /** Null removes the picture. Looking for a code takes the processor, which `api` shares. */
  setPaymentQr: command()(z.object({ photo: photoField.nullable() }), {
    callable: 'scan',
  }),
};
