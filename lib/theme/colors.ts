/** The only source of colour values. tailwind.config.js turns each key into a class name. */
export const lightColors = {
  background: '#F7F7F9',
  card: '#FFFFFF',
  foreground: '#09090B',
  muted: '#EEEEF1',
  mutedForeground: '#62626B',
  border: '#E4E4E7',
  control: '#8A8A94',
  primary: '#7C3AED',
  primaryForeground: '#FFFFFF',
  primaryDeep: '#5B21B6',
  accent: '#F1EBFE',
  accentForeground: '#6D28D9',
  chartBar: '#CDB4F6',
  record: '#FEF3C7',
  recordForeground: '#92400E',
  recordMarker: '#F59E0B',
  success: '#15803D',
  destructive: '#C81E1E',
  destructiveSurface: '#FDECEC',
  streak: '#F97316',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

export const darkColors: ThemeColors = {
  background: '#09090B',
  card: '#151518',
  foreground: '#FAFAFA',
  muted: '#26262B',
  mutedForeground: '#A1A1AA',
  border: '#2A2A30',
  control: '#6B6B76',
  primary: '#7C3AED',
  primaryForeground: '#FFFFFF',
  primaryDeep: '#5B21B6',
  accent: '#251A40',
  accentForeground: '#B79CFB',
  chartBar: '#4E4468',
  record: '#33260A',
  recordForeground: '#FCD34D',
  recordMarker: '#F59E0B',
  success: '#4ADE80',
  destructive: '#F87171',
  destructiveSurface: '#371618',
  streak: '#F97316',
};

export interface TimerPalette {
  background: string;
  ring: string;
}

/** The timer uses the same colours in both schemes. */
export const timerPalettes = {
  prep: { background: '#2E1065', ring: '#C4B5FD' },
  hold: { background: '#0B5D34', ring: '#86EFAC' },
  rest: { background: '#123F8C', ring: '#93C5FD' },
  pastRecord: { background: '#0B5D34', ring: '#FCD34D' },
  paused: { background: '#27272A', ring: '#D4D4D8' },
} satisfies Record<string, TimerPalette>;
