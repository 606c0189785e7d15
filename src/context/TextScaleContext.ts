import { createContext } from 'react';

/** Multiplies the size of every `AppText` inside it, in addition to the system's text size. */
export const TextScaleContext = createContext(1);
