import { z } from 'zod/v3';
import { command } from '../command';
import { idField, instantField, lineField, revisionField } from '../fields';

export const planKeyFields = z.object({ groupId: idField, planId: idField });

const atRevision = planKeyFields.extend({ revision: revisionField });

export const planCommands = {
  createPlan: command<{ planId: string }>()(
    z.object({
      groupId: idField,
      title: lineField('a title', 60),
      voteDeadline: instantField.optional(),
      restaurantId: idField.optional(),
      againFromPlanId: idField.optional(),
    }),
  ),
  proposeRestaurant: command()(planKeyFields.extend({ restaurantId: idField })),
  proposeByName: command()(
    planKeyFields.extend({ name: lineField('the name of the place', 60) }),
  ),
  proposeDate: command()(planKeyFields.extend({ startsAt: instantField })),
  removeProposal: command()(planKeyFields.extend({ proposalId: idField })),
  remindVoters: command<{ reminded: number }>()(planKeyFields),
  setDeadline: command()(planKeyFields.extend({ voteDeadline: instantField })),
  /** `optionId` is the winner that the organizer was shown. */
  closeVoting: command()(atRevision.extend({ optionId: idField.optional() })),
  pickOption: command()(atRevision.extend({ optionId: idField })),
  reopenVoting: command()(
    atRevision.extend({ voteDeadline: instantField.optional() }),
  ),
  handOverPlan: command()(planKeyFields.extend({ memberId: idField })),
  cancelPlan: command()(planKeyFields),
};
