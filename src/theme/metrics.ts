export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const RADII = { badge: 6, control: 10, card: 14, panel: 18 } as const;

export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 560;

export const ENTRY_DURATION_MS = 260;
export const PRESSED_SCALE = 0.98;
export const DISABLED_OPACITY = 0.45;

/** Labels in controls of fixed width stop growing here, so that they are not cut off at 200% font size. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
/** The same for the narrowest controls, of which the editor's toolbar has four or five in a row. */
export const MAX_NARROW_FONT_SCALE = 1.15;

/** For dialogs and the editor panel only. */
export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.22)';
