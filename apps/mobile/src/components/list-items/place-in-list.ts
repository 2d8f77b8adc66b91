import { createContext } from 'react';

/** The row's position. A row that moves up arrives under the finger just as a new one does. */
export const PlaceInList = createContext(0);
