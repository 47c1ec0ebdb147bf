import type { Passage } from './passage';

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
