import './stack/noMetadata';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '@/functions/createFunctions';
import { sweep } from '@/functions/sweep';
import { localServer } from './stack/localServer';

module.exports = {
  ...createFunctions(localServer),
  // The emulator never fires a schedule, so the local runner calls this instead.
  sweep: onRequest(async (_request, response) => {
    await sweep(localServer());
    response.end();
  }),
};
