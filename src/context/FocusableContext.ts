import { createContext } from 'react';

/** False inside content that is mounted off screen, whose controls a keyboard must skip. */
export const FocusableContext = createContext(true);
