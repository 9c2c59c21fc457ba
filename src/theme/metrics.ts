export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { page: 6, small: 12, control: 16, card: 18, bar: 22, sheet: 28, full: 999 } as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24, display: 32 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const DISABLED_OPACITY = 0.4;
