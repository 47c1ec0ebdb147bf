import {
  changeBooking,
  markBooked,
  requestBooking,
  withdrawBooking,
} from './booking';
import { addNamedGuest, removeNamedGuest } from './guests';
import { nudgePendingMembers, remindRsvps } from './nudging';

export { replyPages as outingPages } from './reply';

export const outingHandlers = {
  addNamedGuest,
  removeNamedGuest,
  remindRsvps,
  requestBooking,
  markBooked,
  changeBooking,
  withdrawBooking,
};
export const outingChores = [nudgePendingMembers];
