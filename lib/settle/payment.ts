export type PaymentDetails = {
  gcash?: string | null;
  maya?: string | null;
  bankName?: string | null;
  bankAccount?: string | null;
  accountName?: string | null;
};
