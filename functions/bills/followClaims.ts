import isEqual from 'fast-deep-equal';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { Claims } from '@/lib/bills/bill';
import { claimerChanges } from '@/lib/bills/claims';
import { billDoc } from '@/lib/bills/refs';
import type { Server } from '../core/server';
import { versionsOf } from '../core/versions';
import { seatClaimers } from './claiming';

export const billTriggers = (server: () => Server) => ({
  followClaims: onDocumentWritten(
    { document: 'bills/{billId}/claims/{uid}', retry: true },
    async ({ data, params: { billId } }) => {
      const { before, after } = versionsOf<Claims>(data);
      if (!after || isEqual(before?.lines, after.lines)) return;
      // Most claims are a diner's. They cost this one read, and no transaction holds up the next.
      const { store } = server();
      const bill = await store.get(billDoc(billId));
      if (bill?.state !== 'draft') return;
      const { joining, leaving } = claimerChanges(bill, [after]);
      if (joining.length + leaving.length > 0)
        await store.transact((tx) => seatClaimers(tx, billId));
    },
  ),
});
