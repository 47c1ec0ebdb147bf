import {
  closeVoting,
  createPlan,
  proposeByName,
  proposeDate,
  proposeRestaurant,
} from './planning';

export const planHandlers = {
  createPlan,
  proposeRestaurant,
  proposeByName,
  proposeDate,
  closeVoting,
};
export const planChores = [];
