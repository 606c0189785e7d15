export const RUN_TIMEOUT_MS = 5000;
/** For standard output and standard error together, in UTF-8. */
export const MAX_OUTPUT_BYTE_COUNT = 1_000_000;
export const MAX_SOURCE_LENGTH = 20_000;
export const MAX_STDIN_LENGTH = 10_000;
/** For the code of one studio lesson or adventure level. */
export const MAX_EXERCISE_SOURCE_LENGTH = 2500;
/** Commands that move and commands that sense both count. */
export const MAX_ADVENTURE_STEP_COUNT = 1000;
