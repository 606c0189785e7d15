import { createContext } from 'react';

/** True inside a world's side panel, which has height to spare but little width. */
export const SidePanelContext = createContext(false);
