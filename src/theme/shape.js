export const TOUCH_TARGET = 48;

export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = {
  control: 12,
  card: 16,
  bubble: 18,
  hero: 24,
  round: 999,
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.12)' },
  hero: { boxShadow: '0 8px 16px rgba(0, 74, 198, 0.3)' },
};

export const opacity = { pressed: 0.85, disabled: 0.5 };
