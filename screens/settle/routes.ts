import { MyBillsScreen } from './MyBillsScreen';
import { PaymentDetailsScreen } from '../payqr/PaymentDetailsScreen';

export type SettleRoutes = { MyBills: undefined; PaymentDetails: undefined };

export const settleScreens = {
  MyBills: { path: 'my-bills', component: MyBillsScreen },
  PaymentDetails: { path: 'payment-details', component: PaymentDetailsScreen },
};
