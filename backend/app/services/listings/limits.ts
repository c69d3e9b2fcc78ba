export const MAX_DISTANCES_A_RACE = 100;
export const MAX_DIVISIONS_A_DISTANCE = 100;
export const MAX_OPTIONS_A_QUESTION = 100;
/** From a race's first day to its last. */
export const MAX_DAYS_A_RACE = 7;
/** Its distances' and their divisions'. */
export const MAX_ROWS_A_RACE = 1000;
/** Rounds, and likewise questions. */
export const MAX_PARTS_A_RACE = 100;

/** Of an article. */
export const MAX_TITLE_LENGTH = 300;
export const MAX_TAG_LENGTH = 100;
