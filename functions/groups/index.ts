import { createPages } from '../web/page';
import { createGroup, joinGroup } from './membership';

export const groupHandlers = { createGroup, joinGroup };
export const groupChores = [];
export const groupPages = createPages();
