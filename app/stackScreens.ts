import type { ComponentType } from 'react';
import { DELETE_ACCOUNT_PATH } from '@/lib/account/legal';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { NoticeSettingsScreen } from '@/screens/account/NoticeSettingsScreen';
import { BillScreen } from '@/screens/bills/BillScreen';
import { EditBillScreen } from '@/screens/bills/edit/EditBillScreen';
import { NewBillEditorScreen } from '@/screens/bills/start/NewBillEditorScreen';
import { NewBillScreen } from '@/screens/bills/start/NewBillScreen';
import { WithWhomScreen } from '@/screens/bills/start/WithWhomScreen';
import { CreateGroupScreen } from '@/screens/groups/CreateGroupScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { MembersScreen } from '@/screens/groups/MembersScreen';
import { JoinScreen } from '@/screens/links/JoinScreen';
import { BalanceScreen } from '@/screens/money/BalanceScreen';
import { GroupBalancesScreen } from '@/screens/money/GroupBalancesScreen';
import { MyBillsScreen } from '@/screens/money/MyBillsScreen';
import { SettleScreen } from '@/screens/money/SettleView';
import { InboxScreen } from '@/screens/notices/InboxScreen';
import { BookingScreen } from '@/screens/outings/BookingScreen';
import { PaymentDetailsScreen } from '@/screens/payqr/PaymentDetailsScreen';
import { RestaurantScreen } from '@/screens/places/RestaurantScreen';
import { NewPlanScreen } from '@/screens/plans/create/NewPlanScreen';
import { PlanScreen } from '@/screens/plans/PlanScreen';
import { BlockedAuthorsScreen } from '@/screens/reviews/BlockedAuthorsScreen';
import { EditReviewScreen } from '@/screens/reviews/EditReviewScreen';
import { ReviewScreen } from '@/screens/reviews/ReviewScreen';
import type { Routes, ScreenProps } from '@/screens/routes';

type StackScreens = {
  [Name in Exclude<keyof Routes, 'Tabs'>]: {
    path: string;
    component: ComponentType<ScreenProps<Name>>;
    /** Opens for a guest too. Any other asks them to sign in. */
    guests?: true;
  };
};

/** Each screen above the tabs, with its link. */
export const STACK_SCREENS: StackScreens = {
  Inbox: { path: 'inbox', component: InboxScreen },
  NoticeSettings: {
    path: 'profile/notifications',
    component: NoticeSettingsScreen,
  },
  DeleteAccount: { path: DELETE_ACCOUNT_PATH, component: DeleteAccountScreen },

  CreateGroup: { path: 'new-group', component: CreateGroupScreen },
  Join: { path: 'j/:token?', component: JoinScreen, guests: true },
  Group: { path: 'groups/:groupId', component: GroupScreen, guests: true },
  Invite: { path: 'groups/:groupId/invite', component: InviteScreen },
  Members: {
    path: 'groups/:groupId/members',
    component: MembersScreen,
    guests: true,
  },

  NewPlan: { path: 'groups/:groupId/new-plan', component: NewPlanScreen },
  Plan: {
    path: 'groups/:groupId/plans/:planId',
    component: PlanScreen,
    guests: true,
  },
  Booking: {
    path: 'groups/:groupId/plans/:planId/booking',
    component: BookingScreen,
  },

  Restaurant: {
    path: 'restaurants/:restaurantId',
    component: RestaurantScreen,
  },
  Review: {
    path: 'groups/:groupId/plans/:planId/review',
    component: ReviewScreen,
  },
  EditReview: { path: 'reviews/:reviewId/edit', component: EditReviewScreen },
  BlockedAuthors: { path: 'blocked', component: BlockedAuthorsScreen },

  NewBill: { path: 'groups/:groupId/new-bill', component: NewBillScreen },
  NewBillEditor: { path: 'new-bill/edit', component: NewBillEditorScreen },
  WithWhom: { path: 'new-bill', component: WithWhomScreen },
  Bill: { path: 'bills/:billId', component: BillScreen, guests: true },
  EditBill: { path: 'bills/:billId/edit', component: EditBillScreen },

  Balance: { path: 'balances/:pair', component: BalanceScreen, guests: true },
  GroupBalances: {
    path: 'groups/:groupId/balances',
    component: GroupBalancesScreen,
  },
  Settle: {
    path: 'bills/:billId/settle',
    component: SettleScreen,
    guests: true,
  },
  MyBills: { path: 'my-bills', component: MyBillsScreen, guests: true },
  PaymentDetails: { path: 'payment-details', component: PaymentDetailsScreen },
};
