import { createPages } from '../web/page';
import { markPaid, markReceived } from './payments';

export const settleHandlers = { markPaid, markReceived };
export const settlePages = createPages();
