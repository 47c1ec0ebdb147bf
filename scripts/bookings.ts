import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { allBookingContacts } from '@/functions/outings/refs';
import { refuse } from '@/lib/refusal';
import { operate } from './operate';

const USAGE = `Usage:
  npm run bookings -- on RESTAURANT_ID EMAIL   mail booking requests to this address
  npm run bookings -- off RESTAURANT_ID        go back to "Call to book"
  npm run bookings -- list                     show who takes requests`;

void operate(async (operator, args) => {
  const [action, restaurantId = '', email = ''] = args;
  if (action === 'on' && args.length === 3) {
    const name = await setBookingRequests(operator, restaurantId, email);
    console.log(`${name} now takes booking requests at ${email}.`);
  } else if (action === 'off' && args.length === 2) {
    const name = await setBookingRequests(operator, restaurantId, null);
    console.log(`${name} no longer takes booking requests.`);
  } else if (action === 'list' && args.length === 1) {
    const contacts = await operator.store.list(allBookingContacts());
    console.log(
      contacts.map((contact) => `${contact.id}\t${contact.email}`).join('\n') ||
        'No restaurant takes booking requests.',
    );
  } else refuse('invalid-argument', USAGE);
});
