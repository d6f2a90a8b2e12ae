export const MAX_TITLE_LENGTH = 300;
export const MAX_PHOTOS_PER_ITEM = 30;
export const MIN_OVERRIDE_REASON_LENGTH = 3;
