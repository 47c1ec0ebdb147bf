import '@/dev/stack/noMetadata';
import { createActor, senderFor } from '@/dev/actors';

export { createActor, senderFor };

export const createActors = (server, ...names) =>
  Promise.all(names.map((name) => createActor(server, name)));
