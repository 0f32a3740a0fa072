export type Palette = {
  /** Zenith, middle and horizon. */
  sky: [string, string, string];
  /** Layers from the farthest and lightest to the nearest and darkest. */
  tones: [string, string, string, string, string];
  sun: string;
  accent: string;
  highlight: string;
  hasStars: boolean;
};

export const WHITE = '#FFFFFF';

export const PALETTES = {
  dawn: {
    sky: ['#386A9E', '#B5A2B0', '#FFC99C'],
    tones: ['#9BB8B0', '#5E9795', '#347273', '#1D5057', '#11343C'],
    sun: '#FFF1D0',
    accent: '#F2643F',
    highlight: '#FFCB70',
    hasStars: false,
  },
  dusk: {
    sky: ['#2B2466', '#8E4F8E', '#FA9D86'],
    tones: ['#B9769B', '#85528F', '#553A7C', '#33265E', '#1E1740'],
    sun: '#FFE0BC',
    accent: '#FF6B7A',
    highlight: '#FFC987',
    hasStars: true,
  },
  noon: {
    sky: ['#2585D6', '#7FC6EE', '#E4F5F3'],
    tones: ['#A3D3CB', '#66B79A', '#399572', '#1F6F5C', '#124845'],
    sun: '#FFFBE3',
    accent: '#F2553F',
    highlight: '#FFCD45',
    hasStars: false,
  },
  midnight: {
    sky: ['#0A1238', '#1D3876', '#5389BB'],
    tones: ['#4672AA', '#30558F', '#203C6E', '#14264C', '#0B1632'],
    sun: '#F0F5FF',
    accent: '#FF7A6B',
    highlight: '#FFD98A',
    hasStars: true,
  },
  ember: {
    sky: ['#BE3C5E', '#F28455', '#FFD68F'],
    tones: ['#F0A374', '#D6725B', '#A4474F', '#6E2C48', '#3F1B38'],
    sun: '#FFF6DA',
    accent: '#17A2A0',
    highlight: '#FFD36B',
    hasStars: false,
  },
  lagoon: {
    sky: ['#0E6272', '#3FB0A5', '#D2F3D5'],
    tones: ['#88CFBA', '#48A69D', '#257D84', '#165867', '#0C3848'],
    sun: '#FCFFEA',
    accent: '#FF7E5F',
    highlight: '#FFD66E',
    hasStars: false,
  },
  blush: {
    sky: ['#6F86E0', '#DFB0DA', '#FFE3D0'],
    tones: ['#C7A9DA', '#9A8ACD', '#6C69B4', '#474A8E', '#2B2F63'],
    sun: '#FFFAF0',
    accent: '#F5537C',
    highlight: '#FFD08A',
    hasStars: false,
  },
  harvest: {
    sky: ['#3F97B8', '#B2D6C6', '#FFE8A6'],
    tones: ['#D8CF90', '#AEB563', '#749A4E', '#43723F', '#224834'],
    sun: '#FFFDF0',
    accent: '#DE4B32',
    highlight: '#FFC547',
    hasStars: false,
  },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
