import { createContext } from 'react';

/** True for screens that an alarm has covered. Their sheets and cameras step aside meanwhile. */
export const CoveredContext = createContext(false);
