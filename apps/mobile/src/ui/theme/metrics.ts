/** The spacing scale, in points. */
export type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 56;

export const RADII = { cell: 8, control: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;
