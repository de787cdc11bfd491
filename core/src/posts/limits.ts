export const MAX_CAPTION = 200;
export const MAX_COMMENT = 300;

/** The long side of a stored photo. */
export const MAX_PHOTO_SIDE = 1600;
export const MAX_UPLOAD_MEGABYTES = 8;
export const MAX_UPLOAD_MEGAPIXELS = 25;
