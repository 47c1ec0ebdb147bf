import { erasePass } from '../account/deletion';
import { answerSeatRequest, mergeGuests } from './decideSeat';
import { joinAsGuest, joinByLink } from './joining';
import * as manage from './manage';
import { getBillLink, letIn, previewLink, replaceBillLink } from './links';
import { keepPass } from './passes';
import { takeSeat } from './takeSeat';

export const guestHandlers = {
  ...manage,
  previewLink,
  joinAsGuest,
  joinByLink,
  takeSeat,
  answerSeatRequest,
  mergeGuests,
  getBillLink,
  replaceBillLink,
  letIn,
  keepPass,
  erasePass,
};
