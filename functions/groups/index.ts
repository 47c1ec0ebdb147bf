import { finishDepartures } from './depart';
import { createGroup, joinGroup, previewCode } from './joining';
import * as running from './running';

export const groupHandlers = {
  createGroup,
  previewCode,
  joinGroup,
  ...running,
};
export const groupChores = [finishDepartures];
export { groupPages } from './pages';
