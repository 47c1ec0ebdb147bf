import { DELETE_ACCOUNT_PATH } from '@/lib/account/legal/deletion';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NoticeSettingsScreen } from './NoticeSettingsScreen';

export type AccountRoutes = {
  NoticeSettings: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = {
  NoticeSettings: {
    path: 'profile/notifications',
    component: NoticeSettingsScreen,
  },
  DeleteAccount: { path: DELETE_ACCOUNT_PATH, component: DeleteAccountScreen },
};
