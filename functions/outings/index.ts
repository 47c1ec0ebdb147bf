import { createPages } from '../web/page';

export const outingHandlers = {};
export const outingChores = [];
export const outingPages = createPages();
