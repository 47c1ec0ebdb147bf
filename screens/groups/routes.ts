import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupScreen } from './GroupScreen';
import { JoinScreen } from './JoinScreen';

export type GroupRoutes = {
  CreateGroup: undefined;
  Join: { token?: string };
  Group: { groupId: string };
};

export const groupScreens = {
  CreateGroup: { path: 'new-group', component: CreateGroupScreen },
  Join: { path: 'j/:token?', component: JoinScreen },
  Group: { path: 'groups/:groupId', component: GroupScreen },
};
