import type { Server } from '../core/server';
import { createPages } from '../web/page';
import { checkSignInCode, sendSignInCode } from './signInCodes';

export const accountHandlers = { sendSignInCode, checkSignInCode };
export const accountChores = [];
export const accountPages = createPages();
export const accountTriggers = (_server: () => Server) => ({});
