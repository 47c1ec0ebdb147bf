import { getGuestLink } from './guestLink';
import { agreeToBeOwed, readPaymentDetails } from './paymentDetails';
import { declineCorrection, reopenBill } from './posting';
import { remindDebtors, remindDebts } from './reminders';
import { settleGroup, undoSettleGroup } from './settleUp';
import { stepHandler } from './steps';

export const ledgerHandlers = {
  markPaid: stepHandler('markPaid'),
  undoPaid: stepHandler('undoPaid'),
  markReceived: stepHandler('markReceived'),
  undoReceived: stepHandler('undoReceived'),
  markNotReceived: stepHandler('markNotReceived'),
  forgiveDebt: stepHandler('forgiveDebt'),
  disputeDebt: stepHandler('disputeDebt'),
  withdrawDispute: stepHandler('withdrawDispute'),
  stopReminders: stepHandler('stopReminders'),
  resumeReminders: stepHandler('resumeReminders'),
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
