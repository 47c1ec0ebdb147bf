import { debtCommandHandler } from './debtCommands';
import { getGuestLink } from './guestLink';
import { agreeToBeOwed, readPaymentDetails } from './paymentDetails';
import { declineCorrection, reopenBill } from './posting';
import { remindDebtors, remindDebts } from './reminders';
import { settleGroup, undoSettleGroup } from './settleUp';

export const ledgerHandlers = {
  markPaid: debtCommandHandler('markPaid'),
  undoPaid: debtCommandHandler('undoPaid'),
  markReceived: debtCommandHandler('markReceived'),
  undoReceived: debtCommandHandler('undoReceived'),
  markNotReceived: debtCommandHandler('markNotReceived'),
  forgiveDebt: debtCommandHandler('forgiveDebt'),
  disputeDebt: debtCommandHandler('disputeDebt'),
  withdrawDispute: debtCommandHandler('withdrawDispute'),
  stopReminders: debtCommandHandler('stopReminders'),
  resumeReminders: debtCommandHandler('resumeReminders'),
  settleGroup,
  undoSettleGroup,
  reopenBill,
  declineCorrection,
  remindDebts,
  getGuestLink,
  agreeToBeOwed,
  readPaymentDetails,
};

export const ledgerChores = [remindDebtors];

export { guestPage as ledgerPages } from './guestPage';
