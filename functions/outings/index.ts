import {
  changeBooking,
  markBooked,
  requestBooking,
  withdrawBooking,
} from './booking';
import { changeOuting } from './changeOuting';
import { addNamedGuest, confirmNamedGuest, removeNamedGuest } from './guests';
import { nudgePendingMembers, remindRsvps } from './nudging';

export { replyPages as outingPages } from './reply';

export const outingHandlers = {
  changeOuting,
  addNamedGuest,
  confirmNamedGuest,
  removeNamedGuest,
  remindRsvps,
  requestBooking,
  markBooked,
  changeBooking,
  withdrawBooking,
};
export const outingChores = [nudgePendingMembers];
