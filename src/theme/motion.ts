/** The repetition count with which Reanimated's `withRepeat` never ends. */
export const INFINITE_REPETITIONS = -1;
