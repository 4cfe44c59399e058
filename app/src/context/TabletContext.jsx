import { createContext, useContext } from 'react';

export const TabletContext = createContext(null);

/** The technician's on-device store, or null for other roles. */
export const useTablet = () => useContext(TabletContext);
