export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { card: 12, sheet: 20, pill: 28 };

// Larger than the platforms' 44 points, because operators wear gloves.
export const TOUCH_TARGET_SIZE = 48;

// The minimum height of buttons and inputs.
export const CONTROL_HEIGHT = 52;

export const CARD_PADDING = 14;
