export const SCREEN_PADDING = 16;
export const CARD_PADDING = 16;
export const GAP = 12;
export const CONTROL_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
/** How far the "+" button rises above the tab bar. */
export const ADD_BUTTON_RISE = 26;
export const SHEET_HANDLE_HEIGHT = 24;
export const RADIUS = { tile: 12, card: 15, sheet: 20, pill: 999 };
export const MOTION_MS = 260;
export const LONG_PRESS_MS = 300;
/** The limit of system text scaling where the layout has a fixed size, such as in a chart. */
export const COMPACT_FONT_SCALE = 1.15;
export const MAX_FONT_SCALE = 2;
