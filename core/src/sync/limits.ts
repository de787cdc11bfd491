export const MAX_ITEMS_PER_PUSH = 100;
export const MAX_ENTRIES_PER_CHANGE = 2000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

export const WORKOUTS_PER_PAGE = 100;
export const ENTRIES_PER_PAGE = 2000;
