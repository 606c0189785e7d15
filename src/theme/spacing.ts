/** A 4-point grid. `lg` is the margin at the screen edge. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FLOATING_BUTTON_SIZE = 56;

/** The widest column of running text or form controls. */
export const MAX_READING_WIDTH = 680;

/** The widest pair of columns. */
export const MAX_TWO_COLUMN_WIDTH = 1040;

/** From this window width the sidebar replaces the tab bar. */
export const TABLET_MIN_WIDTH = 700;
