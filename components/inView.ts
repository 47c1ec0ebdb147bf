import { createContext } from 'react';

/** False inside a screen that another has covered, or on a tab that was left. */
export const InView = createContext(true);
