import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Server } from '../core/server';
import { getGuestLink } from './guestLink';
import {
  confirmPayer,
  refreshPaymentCopies,
  setPaymentQr,
} from './paymentCopies';
import { handlerFor, remindDebts } from './payments';
import { reopenBill } from './reopenBill';

export const settleHandlers = {
  markPaid: handlerFor('markPaid'),
  undoPaid: handlerFor('undoPaid'),
  markReceived: handlerFor('markReceived'),
  undoReceived: handlerFor('undoReceived'),
  markNotReceived: handlerFor('markNotReceived'),
  reopenBill,
  remindDebts,
  getGuestLink,
  confirmPayer,
  setPaymentQr,
};

export { guestPage as settlePages } from './guestPage';

export const settleTriggers = (server: () => Server) => ({
  // The owner writes their details, perhaps from the outbox long after leaving the screen.
  copyPaymentDetails: onDocumentUpdated(
    { document: 'users/{uid}', retry: true },
    async ({ data, params }) => {
      const [before, after] = [data?.before, data?.after];
      if (!isDeepStrictEqual(before?.get('payment'), after?.get('payment')))
        await refreshPaymentCopies(server().store, params.uid);
    },
  ),
});
