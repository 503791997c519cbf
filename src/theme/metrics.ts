export const SPACING = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32, gutter: 16 };

export const RADIUS = { small: 12, control: 16, card: 22, sheet: 28, pill: 999 };

export const CONTROL_HEIGHT = { minimum: 44, regular: 48, large: 54 };

export const DISABLED_OPACITY = 0.45;

export const ENTRANCE_DURATION_MS = 240;
