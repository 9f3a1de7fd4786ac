export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, control: 14, card: 20, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The height of a full-size button or field at the default font scale. */
export const CONTROL_HEIGHT = 52;

/** Keeps lines readable on a tablet and in landscape. */
export const MAX_CONTENT_WIDTH = 720;

/** The bottom padding that lets the last row of a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 104;

export const ANIMATION_DURATION_MS = 220;
