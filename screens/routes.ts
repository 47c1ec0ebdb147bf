import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountScreens, type AccountRoutes } from './account/routes';
import { billScreens, type BillRoutes } from './bills/routes';
import { groupScreens, type GroupRoutes } from './groups/routes';
import { moneyScreens, type MoneyRoutes } from './money/routes';
import { noticeScreens, type NoticeRoutes } from './notices/routes';
import { outingScreens, type OutingRoutes } from './outings/routes';
import { placeScreens, type PlaceRoutes } from './places/routes';
import { planScreens, type PlanRoutes } from './plans/routes';
import { reviewScreens, type ReviewRoutes } from './reviews/routes';

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Guide: undefined;
  Profile: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  BillRoutes &
  GroupRoutes &
  MoneyRoutes &
  NoticeRoutes &
  OutingRoutes &
  PlaceRoutes &
  PlanRoutes &
  ReviewRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** Each screen above the tabs, with its link path. */
export const STACK_SCREENS = {
  ...accountScreens,
  ...billScreens,
  ...groupScreens,
  ...moneyScreens,
  ...noticeScreens,
  ...outingScreens,
  ...placeScreens,
  ...planScreens,
  ...reviewScreens,
} satisfies Record<
  Exclude<keyof Routes, 'Tabs'>,
  { path: string; component: unknown }
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is told our routes
    interface RootParamList extends Routes {}
  }
}
