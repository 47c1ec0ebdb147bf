import * as answers from './answers';
import { createPlan } from './createPlan';
import { movePlansOn } from './movePlansOn';
import {
  proposeByName,
  proposeDate,
  proposeRestaurant,
  removeProposal,
} from './proposing';
import * as settling from './settling';

export const planHandlers = {
  createPlan,
  proposeRestaurant,
  proposeByName,
  proposeDate,
  removeProposal,
  ...answers,
  ...settling,
};
export const planChores = [movePlansOn];
