import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';

export type ReviewRoutes = { BlockedAuthors: undefined };

export const reviewScreens = {
  BlockedAuthors: { path: 'blocked', component: BlockedAuthorsScreen },
};
