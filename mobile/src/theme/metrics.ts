export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { field: 12, button: 16, card: 20, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** On a tablet, content stays in a column this wide. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const shadow = {
  floating: '0 6px 20px rgba(2, 6, 23, 0.55)',
  dock: '0 -10px 24px rgba(2, 6, 23, 0.55)',
};
