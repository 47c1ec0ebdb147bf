import { BillScreen } from './BillScreen';
import { EditBillScreen } from './edit/EditBillScreen';
import { NewBillEditorScreen } from './start/NewBillEditorScreen';
import { NewBillScreen } from './start/NewBillScreen';
import { WithWhomScreen } from './start/WithWhomScreen';

export type { BillRoutes } from './routeParams';

export const billScreens = {
  NewBill: { path: 'groups/:groupId/new-bill', component: NewBillScreen },
  NewBillEditor: { path: 'new-bill/edit', component: NewBillEditorScreen },
  WithWhom: { path: 'new-bill', component: WithWhomScreen },
  Bill: { path: 'bills/:billId', component: BillScreen },
  EditBill: { path: 'bills/:billId/edit', component: EditBillScreen },
};
