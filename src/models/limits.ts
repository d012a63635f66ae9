export const MAX_METRIC_COUNT = 200;
export const MAX_ENTRY_COUNT = 250000;
export const MAX_REMINDER_COUNT = 10;
export const MAX_REMINDER_INTERVAL_DAYS = 365;
export const MIN_COMBINED_METRIC_COUNT = 2;
export const MAX_COMBINED_METRIC_COUNT = 4;

export const MAX_NAME_LENGTH = 60;
/** Applies to unit, value2Unit, value2Name and category. */
export const MAX_LABEL_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const MAX_DURATION_SECONDS = 7 * 24 * 60 * 60;
