import { credits } from './credits';
import type { Passage } from './passage';
import { privacy } from './privacy';
import { terms } from './terms';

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
