export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const SEARCH_MAX_CHARACTERS = 300;

export const RES_ID_MIN_LENGTH = 6;
export const RES_ID_MAX_LENGTH = 10;
export const LOOKUPS_PER_HOUR = 30;

export const SURVEY_INTERVAL_DAYS = 30;
export const SURVEY_LIFETIME_MONTHS = 24;
export const SURVEYS_FOR_A_SCORE = 3;

export const MAX_FAVORITES = 1000;
export const NOTE_MAX_CHARACTERS = 2000;

export const UPLOADS_PER_DAY = 10;
export const COMMENT_MAX_CHARACTERS = 500;
export const PHOTO_MIN_EDGE = 800;
export const PHOTO_MAX_EDGE = 2400;
export const PHOTO_MAX_BYTES = 3 * 1024 * 1024;

export const MAX_PINS_PER_MAP = 500;

export const FAVORITES_PER_PAGE = 100;
/** For the lists of uploads and of hidden properties. */
export const ITEMS_PER_PAGE = 30;
