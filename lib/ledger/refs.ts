import { docRef, queryRef } from '../refs';
import type { Debt } from './debt';
import type { SettleUp } from './settleUp';

export const debtDoc = (debtId: string) => docRef<Debt>(`debts/${debtId}`);

/** All that Home needs, across groups. It reads nothing that is settled. */
export const openDebtsOf = (uid: string) =>
  queryRef<Debt>('debts', { where: [['openFor', 'array-contains', uid]] });

export const openDebtsOfGroup = (groupId: string) =>
  queryRef<Debt>('debts', {
    where: [
      ['groupId', '==', groupId],
      ['open', '==', true],
    ],
  });

export const debtsOfBill = (billId: string) =>
  queryRef<Debt>('debts', { where: [['billId', '==', billId]] });

/** Two people's debts, settled ones too, with the latest to change first. */
export const debtsOfPair = (uid: string, pair: string, limit: number) =>
  queryRef<Debt>('debts', {
    where: [
      ['actorIds', 'array-contains', uid],
      ['pair', '==', pair],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit,
  });

/** A group's whole ledger, for an export. */
export const everyDebtOfGroup = (groupId: string) =>
  queryRef<Debt>('debts', {
    where: [['groupId', '==', groupId]],
    transient: true,
  });

export const settleUpDoc = (settleUpId: string) =>
  docRef<SettleUp>(`settleUps/${settleUpId}`);

export const latestSettleUpOf = (groupId: string) =>
  queryRef<SettleUp>('settleUps', {
    where: [
      ['groupId', '==', groupId],
      ['undone', '==', false],
    ],
    orderBy: ['at', 'desc'],
    limit: 1,
  });
