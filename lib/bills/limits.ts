import { LIMITS } from '../limits';
import { formatPesos } from '../money';
import { refuse } from '../refusal';

export const LONGEST_LABEL = 80;

export const BILL_LIMITS = {
  lines: LIMITS.linesPerBill,
  diners: LIMITS.dinersPerBill,
  total: LIMITS.billCentavos,
  fees: LIMITS.feesPerBill,
  payers: LIMITS.payersPerBill,
  discounts: LIMITS.discountsPerBill,
  'claims made for other people': LIMITS.assignmentsPerBill,
};

type Measure = keyof typeof BILL_LIMITS;

export const describeLimit = (measure: Measure) =>
  measure === 'total'
    ? `A bill can total at most ${formatPesos(BILL_LIMITS.total)}.`
    : `A bill can have at most ${BILL_LIMITS[measure]} ${measure}.`;

export function checkLimit(measure: Measure, size: number): void {
  if (size > BILL_LIMITS[measure])
    refuse('resource-exhausted', describeLimit(measure));
}
