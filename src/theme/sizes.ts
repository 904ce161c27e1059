export const space = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24 } as const;
export const radius = { small: 6, control: 10, card: 12, pill: 999 } as const;
export const iconSize = {
  small: 16,
  regular: 20,
  large: 24,
  hero: 36,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
/** Bars have no room to grow, so their words stop at this multiple. */
export const BAR_TEXT_LIMIT = 1.2;
/** The widest that a bottom sheet grows, on a tablet or in a browser. */
export const SHEET_WIDTH = 520;
