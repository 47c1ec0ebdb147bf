import { z } from 'zod/v3';
import { command } from '../command';
import {
  idField,
  instantField,
  lineField,
  revisionField,
  textField,
} from '../fields';
import { LIMITS } from '../limits';
import { keyOf } from '../stored';
import { tidyParagraphs } from '../text';
import { ownPlaceFields } from './ownPlace';
import { VOTING_SPANS } from './schedule';

export const planKeyFields = z.object({ groupId: idField, planId: idField });

const atRevision = planKeyFields.extend({ revision: revisionField });

export const noteField = textField(300, tidyParagraphs);

export const wordingFields = z.object({
  title: lineField('a title', 60),
  note: noteField,
});

const deadlineFields = {
  voteDeadline: instantField.optional(),
  openFor: keyOf(VOTING_SPANS).optional(),
};

const listedFields = z.object({
  restaurantId: idField,
  landmarkId: idField.optional(),
  /** Stands in for a place that has left the catalogue. */
  name: textField(200).optional(),
});

const placeField = z.union([listedFields, ownPlaceFields]);
export type CheckedPlace = z.output<typeof placeField>;

const listField = <Item extends z.ZodTypeAny>(
  item: Item,
  most: number,
  what: string,
) =>
  z
    .array(z.custom<z.input<Item>>())
    .max(most, `A plan can have at most ${most} ${what}.`)
    .pipe(z.array(item))
    .default([]);

export const planCommands = {
  createPlan: command<{ planId: string }>()(
    wordingFields.partial({ note: true }).extend({
      groupId: idField,
      places: listField(placeField, LIMITS.restaurantsPerPlan, 'places'),
      dates: listField(instantField, LIMITS.datesPerPlan, 'dates'),
      /** Skips the vote, and so takes one place and one date. */
      decided: z.boolean().optional(),
      ...deadlineFields,
    }),
  ),
  rewordPlan: command()(planKeyFields.merge(wordingFields.partial())),
  proposePlace: command()(planKeyFields.extend({ place: placeField })),
  proposeDate: command()(planKeyFields.extend({ startsAt: instantField })),
  removeProposal: command()(planKeyFields.extend({ proposalId: idField })),
  remindVoters: command<{ reminded: number }>()(planKeyFields),
  setDeadline: command()(planKeyFields.extend(deadlineFields)),
  /** `optionId` is the winner that the organizer was shown. */
  closeVoting: command()(atRevision.extend({ optionId: idField.optional() })),
  pickOption: command()(atRevision.extend({ optionId: idField })),
  reopenVoting: command()(atRevision.extend(deadlineFields)),
  changeOuting: command()(
    atRevision.extend({
      place: placeField.optional(),
      startsAt: instantField.optional(),
    }),
  ),
  handOverPlan: command()(planKeyFields.extend({ memberId: idField })),
  cancelPlan: command()(planKeyFields),
};
