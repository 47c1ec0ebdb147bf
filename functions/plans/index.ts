import {
  closeVoting,
  createPlan,
  proposeDate,
  proposeRestaurant,
} from './planning';

export const planHandlers = {
  createPlan,
  proposeRestaurant,
  proposeDate,
  closeVoting,
};
export const planChores = [];
