const LIGHT_COLORS = {
  background: '#F7F7F3',
  surface: '#FFFFFF',
  /** Tracks, disabled controls and other quiet fills. */
  muted: '#ECECE6',
  primary: '#18211E',
  secondary: '#56605B',
  divider: '#E3E3DB',
  outline: '#7B847F',
  accent: '#C44820',
  'on-accent': '#FFFFFF',
  link: '#B03F1A',
  tint: '#FBEEE8',
  success: '#166534',
  'success-tint': '#E2F2E6',
  warning: '#92400E',
  'warning-tint': '#FCEFD5',
  danger: '#B42318',
  'danger-tint': '#FCEBE9',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0E1110',
  surface: '#171B19',
  muted: '#262B28',
  primary: '#F3F5F2',
  secondary: '#A3ACA6',
  divider: '#262B28',
  outline: '#6E7873',
  accent: '#C44820',
  'on-accent': '#FFFFFF',
  link: '#FF9466',
  tint: '#3A2018',
  success: '#7FE0A0',
  'success-tint': '#173524',
  warning: '#FBBF77',
  'warning-tint': '#382913',
  danger: '#FF8A80',
  'danger-tint': '#391816',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Drawn over video, so the same in both schemes. */
export const VIDEO_COLORS = {
  letterbox: '#000000',
  scrim: 'rgba(0, 0, 0, 0.62)',
  body: '#FFFFFF',
  kickingLeg: '#FF8A4C',
  plantLeg: '#FFE14D',
  reference: '#5CD6FF',
  tracer: '#FF2D55',
} as const;
