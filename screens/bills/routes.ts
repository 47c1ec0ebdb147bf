import { BillScreen } from './BillScreen';

export type BillRoutes = { Bill: { billId: string } };

export const billScreens = {
  Bill: { path: 'bills/:billId', component: BillScreen },
};
