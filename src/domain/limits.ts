/** Text limits in Unicode code points. The server enforces the same values. */
export const MAX_LABEL_LENGTH = 30;
export const MAX_NAME_LENGTH = 100;
export const MAX_INSTRUCTION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10_000;

export const MAX_STEP_COUNT = 60;
export const MAX_STEP_DAY = 365;
export const MAX_STEP_MINUTES = 240;

export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const MAX_RETIRE_WINDOW = 50;
export const MAX_RETIRE_HOURS = 10_000;

/** The longest duration that a player can type or import for one session. */
export const MAX_SESSION_MINUTES = 24 * 60;
