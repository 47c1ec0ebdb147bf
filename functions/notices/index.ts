import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Server } from '../core/server';
import { deliver, deliverDue } from './deliver';

export const noticeChores = [deliverDue];

export const noticeTriggers = (server: () => Server) => ({
  deliver: onDocumentCreated(
    { document: 'deliveries/{deliveryId}', timeoutSeconds: 540 },
    ({ params, data }) =>
      deliver(server(), params.deliveryId, data?.get('causedBy')),
  ),
});
