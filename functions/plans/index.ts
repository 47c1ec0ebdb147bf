import * as answers from './answers';
import { createPlan } from './createPlan';
import { movePlansOn } from './movePlansOn';
import { proposeDate, proposePlace, removeProposal } from './proposing';
import * as settling from './settling';

export const planHandlers = {
  createPlan,
  proposePlace,
  proposeDate,
  removeProposal,
  ...answers,
  ...settling,
};
export const planChores = [movePlansOn];
