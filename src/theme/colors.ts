/** Colours that are the same in both schemes, because they lie on a photo or on a brand fill. */
const fixedColors = {
  onPrimary: '#FFFFFF',
  brand: '#CE1141',
  brandBright: '#F0325F',
  brandDeep: '#A30D45',
  brandBlush: '#F29DB2',
  successFill: '#17753A',
  photoBackdrop: '#000000',
  photoScrim: 'rgba(19, 16, 20, 0.55)',
  photoControl: '#FFFFFF',
  onPhotoControl: '#18131A',
  onPhotoMuted: 'rgba(255, 255, 255, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  primary: '#CE1141',
  primaryText: '#CE1141',
  primaryTint: '#FDF1F4',
  ownBubble: '#FCE4EA',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F3F5',
  text: '#18131A',
  textMuted: '#6B646E',
  border: '#D5CFD4',
  divider: '#EEEAED',
  /** Separates stacked cards where their shadow is invisible. */
  cardEdge: 'transparent',
  success: '#17753A',
  successTint: '#E7F5EC',
  error: '#B3261E',
  inverseSurface: '#18131A',
  inverseText: '#FFFFFF',
  backdrop: 'rgba(24, 19, 26, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#D91F4E',
  primaryText: '#FF7C9A',
  primaryTint: '#33161F',
  ownBubble: '#4A1B29',
  background: '#131014',
  surface: '#1E1A20',
  surfaceMuted: '#2A252C',
  text: '#F6F2F5',
  textMuted: '#ADA5B0',
  border: '#4A434D',
  divider: '#2E2930',
  cardEdge: '#3A343D',
  success: '#6FD394',
  successTint: '#14291C',
  error: '#FFB4AB',
  inverseSurface: '#F6F2F5',
  inverseText: '#18131A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Backgrounds for initials and drawn covers. Each has a contrast of at least 4.5 with white. */
export const monogramColors = [
  '#16706B',
  '#3B2F7F',
  '#1D5C96',
  '#A84E17',
  '#3C7A28',
  '#7A2B8F',
] as const;
