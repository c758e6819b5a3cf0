export const MAX_PHOTO_COUNT = 200;
export const MAX_STOP_COUNT = 100;
export const MIN_EXPORT_STOP_COUNT = 2;
export const MAX_PLAYED_PHOTO_COUNT = 4;
export const MAX_VIDEO_SECONDS = 90;

/** Text limits, in user-perceived characters. */
export const MAX_CAPTION_LENGTH = 80;
export const MAX_NAME_LENGTH = 80;
