import { PaymentDetailsScreen } from '../payqr/PaymentDetailsScreen';
import { BalanceScreen } from './BalanceScreen';
import { GroupBalancesScreen } from './GroupBalancesScreen';
import { MyBillsScreen } from './MyBillsScreen';
import { SettleScreen } from './SettleView';

export type MoneyRoutes = {
  Balance: { pair: string; groupId?: string };
  GroupBalances: { groupId: string };
  Settle: { billId: string };
  MyBills: undefined;
  PaymentDetails: undefined;
};

export const moneyScreens = {
  Balance: { path: 'balances/:pair', component: BalanceScreen },
  GroupBalances: {
    path: 'groups/:groupId/balances',
    component: GroupBalancesScreen,
  },
  Settle: { path: 'bills/:billId/settle', component: SettleScreen },
  MyBills: { path: 'my-bills', component: MyBillsScreen },
  PaymentDetails: { path: 'payment-details', component: PaymentDetailsScreen },
};
