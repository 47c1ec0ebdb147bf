export type Passage = { heading: string; text: string };

export const OSM_CREDIT = '© OpenStreetMap contributors';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The link path of the screen that deletes an account. */
export const DELETE_ACCOUNT_PATH = 'profile/delete';

export const DELETION: Passage[] = [
  {
    heading: 'What is deleted',
    text: 'Your sign-in, name, email, phone number, payment details and inbox. Your place in every group, with your votes and RSVPs. Your reviews and their photos.',
  },
  {
    heading: 'What passes on',
    text: 'The longest-standing member takes over each group and plan that you organize. A group with nobody else in it is deleted.',
  },
  {
    heading: 'What others keep',
    text: 'Bills that you shared stay with the people on them, receipt included, so that they still add up. Your share appears under “former member”.',
  },
];

const terms = (contactEmail: string): Passage[] => [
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

const privacy = (contactEmail: string): Passage[] => [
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
    text: 'Your groups and bills are saved on your device so that they open offline, until you sign out. Face ID and fingerprints are checked by the device and never reach us. Neither does your calendar. A file that you save inside a chat app’s browser passes through our server, which serves it for 5 minutes and deletes it within a few days.',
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

const credits = (): Passage[] => [
  {
    heading: 'Restaurants',
    text: `${OSM_CREDIT}, under the Open Database License 1.0 (${OSM_COPYRIGHT_URL}). The positions of a few malls are © Overture Maps Foundation.`,
  },
  {
    heading: 'Guide picks',
    text: 'The picks and their distinctions are from the MICHELIN Guide Philippines 2026 (guide.michelin.com), © MICHELIN. Salusalo is not affiliated with the guide.',
  },
  {
    heading: 'Cities and districts',
    text: 'City boundaries are from github.com/faeldon/philippines-json-maps, under the MIT License. District outlines are model-labelled estimates, not official boundaries.',
  },
  {
    heading: 'Receipt reading',
    text: 'Receipts are read with the PP-OCRv4 models of the PaddleOCR project, under the Apache License 2.0.',
  },
  {
    heading: 'Icons',
    text: 'Material Icons by Google, under the Apache License 2.0.',
  },
];

export type LegalDocument = {
  /** Where the web function serves it. */
  path: string;
  title: string;
  passages(contactEmail: string): Passage[];
};

export const LEGAL_DOCUMENTS: LegalDocument[] = [
  { path: '/terms', title: 'Terms', passages: terms },
  { path: '/privacy', title: 'Privacy', passages: privacy },
  { path: '/credits', title: 'Data credits', passages: credits },
];
