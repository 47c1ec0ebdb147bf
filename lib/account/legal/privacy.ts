import { DELETION } from './deletion';
import type { Passage } from './passage';

export const privacy = (contactEmail: string): Passage[] => [
  {
    heading: 'In short',
    text: 'We collect what it takes to plan a meal and split its bill. We show no ads, sell nothing about you, and do not track you across other apps or sites.',
  },
  {
    heading: 'Contact details',
    text: 'Your email signs you in and receives the notices that you leave on. Your name is shown to your groups, to people they invite or share a bill with, and on your reviews. Other diners never see your email or your profile’s phone number. When you request a table, the restaurant gets your name, your note and your phone number.',
  },
  {
    heading: 'What you add',
    text: 'A group’s members see its plans, votes, RSVPs, bills and claims. A receipt photo is shown only to the people on that bill, which a member joins by claiming a line. Your payment details are shown only to people who owe you, and only once you have finalized the bill as its payer, settled the group or chosen to show them. For a guest, that includes whoever acts for them and anyone sent their link. Receipts are read on our own server. Reviews and their photos are shown to everyone signed in. We remove location and camera data from every photo.',
  },
  {
    heading: 'Links',
    text: 'Anyone who holds a group’s link sees its name, size and organizer and, for a plan, its title, places, dates and counts. A bill’s link shows its title, total, lines and the first names of guests whose seats are free. Someone who joins by a bill’s link sees its photo, or how to pay, only once the bill is finalized with them on it or they are let in.',
  },
  {
    heading: 'Guests',
    text: 'You can take part by a link with only a name. We keep that name, your votes, RSVPs, claims and payments, and a random ID that your device holds. The people in that group or on that bill see them, and we send you no mail. “Leave and erase my name”, in Home’s menu, removes your name, votes and RSVPs everywhere; amounts stay under “former guest”. A member can also type in a guest’s name, which the group remembers until its organizer removes it. If that is you, or your device has forgotten you, ask them or write to us.',
  },
  {
    heading: 'Location',
    text: 'When you check in, we compare your position with the restaurant’s. We keep the fact that you attended, and not the position.',
  },
  {
    heading: 'Identifiers',
    text: 'Your account has an ID, and your device may have a push token. To limit abuse we count recent requests against a hash of your email or network address, which expires after an hour.',
  },
  {
    heading: 'Usage data',
    text: 'Once a day we count the new accounts, groups, plans, bills and reviews. These totals carry nothing that identifies you or your device.',
  },
  {
    heading: 'On your device',
    text: 'Your groups and bills are saved on your device so that they open offline, until you sign out. Face ID and fingerprints are checked by the device and never reach us. Neither does your calendar.',
  },
  {
    heading: 'Who handles it',
    text: 'Google Firebase stores our data and runs our server, outside the Philippines, and keeps short-lived logs of requests. A mail provider delivers our email. Apple or Google knows when you sign in through them.',
  },
  {
    heading: 'Your rights',
    text: `Under the Data Privacy Act of 2012 you may see, correct, copy or erase your data, object to its use, and complain to the National Privacy Commission. Write to ${contactEmail}. We keep your data until you delete your account, which you can do from Profile.`,
  },
  ...DELETION,
];
