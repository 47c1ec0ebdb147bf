import { erasePass } from '../account/deletion';
import { joinAsGuest, joinByLink } from './joining';
import * as keeping from './keeping';
import { getBillLink, letIn, previewLink, replaceBillLink } from './links';
import { keepPass } from './passes';
import { answerSeatRequest, mergeGuests, takeSeat } from './taking';

export const guestHandlers = {
  ...keeping,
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
