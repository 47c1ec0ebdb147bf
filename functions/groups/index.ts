import { finishDepartures } from './depart';
import * as joining from './joining';
import * as running from './running';

export const groupHandlers = { ...joining, ...running };
export const groupChores = [finishDepartures];
export { groupPages } from './pages';
