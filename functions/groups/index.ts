import { finishDepartures } from './depart';
import { createGroup, joinGroup, previewCode } from './joining';
import * as manage from './manage';

export const groupHandlers = {
  createGroup,
  previewCode,
  joinGroup,
  ...manage,
};
export const groupChores = [finishDepartures];
