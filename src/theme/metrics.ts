export const SCREEN_MARGIN = 20;

export const radii = {
  small: 6,
  input: 12,
  button: 14,
  box: 16,
  bubble: 18,
  card: 24,
  round: 999,
} as const;

/** A logo's corner radius as a share of its size. */
export const LOGO_RADIUS_RATIO = 0.28;

export const sizes = { button: 54, input: 52, touchTarget: 44, chip: 36 } as const;

export const shadows = {
  card: '0 8px 24px rgba(24, 19, 26, 0.12)',
  control: '0 3px 12px rgba(24, 19, 26, 0.14)',
  primary: '0 6px 18px rgba(206, 17, 65, 0.35)',
} as const;
