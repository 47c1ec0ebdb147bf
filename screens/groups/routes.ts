import type { PlaceParams } from '@/lib/plans/place';
import type { Landing } from '@/lib/paths';
import { JoinScreen } from '../links/JoinScreen';
import { CreateGroupScreen } from './CreateGroupScreen';
import { GroupScreen } from './GroupScreen';
import { InviteScreen } from './InviteScreen';
import { MembersScreen } from './MembersScreen';

export type GroupRoutes = {
  /** With a restaurant, it goes on to a new plan for that place. */
  CreateGroup: PlaceParams | undefined;
  Join: ({ token?: string } & Landing) | undefined;
  Group: { groupId: string };
  Invite: { groupId: string };
  Members: { groupId: string };
};

export const groupScreens = {
  CreateGroup: { path: 'new-group', component: CreateGroupScreen },
  Join: { path: 'j/:token?', component: JoinScreen },
  Group: { path: 'groups/:groupId', component: GroupScreen },
  Invite: { path: 'groups/:groupId/invite', component: InviteScreen },
  Members: { path: 'groups/:groupId/members', component: MembersScreen },
};
