import { z } from 'zod/v3';
import { command } from '../command';
import { idField, instantField, lineField, revisionField } from '../fields';

export const planKeyFields = z.object({ groupId: idField, planId: idField });

export const planCommands = {
  createPlan: command<{ planId: string }>()(
    z.object({ groupId: idField, title: lineField('a title', 60) }),
  ),
  proposeRestaurant: command()(planKeyFields.extend({ restaurantId: idField })),
  proposeByName: command()(
    planKeyFields.extend({ name: lineField('the name of the place', 60) }),
  ),
  proposeDate: command()(planKeyFields.extend({ startsAt: instantField })),
  closeVoting: command()(planKeyFields.extend({ revision: revisionField })),
};
