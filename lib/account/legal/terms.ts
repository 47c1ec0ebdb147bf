import type { Passage } from './passage';

export const terms = (contactEmail: string): Passage[] => [
  {
    heading: 'Using Salusalo',
    text: 'Salusalo helps a group choose where to eat and split the bill. It is free. By signing in you accept these terms. If you are under 18, ask a parent or guardian first. Keep your email account safe, because whoever can read it can sign in as you.',
  },
  {
    heading: 'Bills and payments',
    text: 'Salusalo works out shares and records who says they have paid. It never holds or moves money, and cannot collect or refund it. A scanned receipt can be misread, so check its lines against the paper. Check the account name before you send a payment.',
  },
  {
    heading: 'Restaurants and bookings',
    text: 'Hours, prices and dietary tags come from public sources and may be missing or out of date. Ask the restaurant about allergies and religious diets. A table is booked only once the restaurant has confirmed it.',
  },
  {
    heading: 'Reviews and photos',
    text: 'Review only meals that you ate, and post only photos that you took. They stay yours, and you let us show them with your name to other signed-in diners until you delete them.',
  },
  {
    heading: 'What is not allowed',
    text: 'We have no tolerance for abuse, hate, threats, sexual content, spam, impersonation or posting someone’s private details. You can report any review and block its author. We remove what breaks these terms, and may close the account that posted it.',
  },
  {
    heading: 'No guarantee',
    text: 'Salusalo is offered as it is, and may sometimes be unavailable. As far as the law allows, we are not liable for missed bookings or for disputes between diners. Philippine law governs these terms, and nothing here limits your rights under it.',
  },
  {
    heading: 'Leaving, and contact',
    text: `You can delete your account at any time from Profile. Send questions and complaints to ${contactEmail}.`,
  },
];
