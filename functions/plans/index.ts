import { createPlan } from './createPlan';
import { movePlansOn } from './movePlansOn';
import { proposeDate, proposePlace, removeProposal } from './proposing';
import { remindVoters } from './remindVoters';
import * as settling from './settling';

export const planHandlers = {
  createPlan,
  proposePlace,
  proposeDate,
  removeProposal,
  remindVoters,
  ...settling,
};
export const planChores = [movePlansOn];
