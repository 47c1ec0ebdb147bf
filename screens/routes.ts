import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bill } from '@/lib/bills/bill';
import type { Landing } from '@/lib/paths';
import type { PlaceParams } from '@/lib/plans/place';
import type { PlanKey } from '@/lib/plans/plan';

/** A sheet for the editor to open with. A discount is then this diner's. */
export type EditorStart = {
  start?: 'scan' | 'line' | 'discount' | 'deposit';
  dinerId?: string;
};

/** Whom a bill is with: an outing, a group, or with neither just those at the table. */
export type BillScope = { groupId?: string; planId?: string };

export type NewBillParams = BillScope & { mode?: Bill['mode'] };

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Guide: undefined;
  Profile: undefined;
};

/** What each screen is opened with. `app/stackScreens.ts` has their links and components. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  NoticeSettings: undefined;
  DeleteAccount: undefined;

  /** With a restaurant, it goes on to a new plan for that place. */
  CreateGroup: PlaceParams | undefined;
  Join: ({ token?: string } & Landing) | undefined;
  Group: { groupId: string };
  Invite: { groupId: string };
  Members: { groupId: string };

  NewPlan: PlaceParams & { groupId: string; againFromPlanId?: string };
  /** `created` when New plan has just made it. */
  Plan: PlanKey & { created?: boolean };
  Booking: PlanKey;

  /** `near` is where to look for a chain's branches. */
  Restaurant: { restaurantId: string; near?: string };
  Review: PlanKey;
  EditReview: { reviewId: string };
  BlockedAuthors: undefined;

  NewBill: NewBillParams;
  NewBillEditor: NewBillParams & EditorStart;
  WithWhom: NewBillParams;
  Bill: { billId: string };
  EditBill: { billId: string } & EditorStart;

  Balance: { pair: string; groupId?: string };
  GroupBalances: { groupId: string };
  Settle: { billId: string };
  MyBills: undefined;
  PaymentDetails: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is told our routes
    interface RootParamList extends Routes {}
  }
}
