import type { FolderColor } from '../types/records';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E2E6EE',
  text: '#0F172A',
  textSecondary: '#566072',
  border: '#E2E6EE',
  outline: '#8792A5',
  primary: '#005AB4',
  primaryTint: '#DFEBFC',
  onPrimary: '#FFFFFF',
  danger: '#B9262F',
  dangerTint: '#FDE4E4',
  warning: '#7C3D06',
  warningTint: '#FDEFD3',
  success: '#15733A',
  successTint: '#DEF4E3',
  highlight: '#FFE27A',
  onHighlight: '#0F172A',
  inverseSurface: '#0F172A',
  onInverse: '#F1F5FB',
  inverseAccent: '#9CC6FC',
  onBanner: '#FFFFFF',
  onBannerSecondary: '#DFEBFC',
  bannerTrack: 'rgba(255, 255, 255, 0.28)',
  bannerAccent: '#004A9A',
  scrim: 'rgba(15, 23, 42, 0.48)',
  gridLine: '#BCD0F0',
  paper: '#FFFFFF',
  paperAccent: '#FFD24D',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type Accent = { accent: string; tint: string };

export type Palette = {
  colors: Colors;
  folderColors: Record<FolderColor, Accent>;
  bannerGradient: readonly [string, string, string];
};

/** The colours of the mark, which are the same in every theme. */
export const BRAND_COLORS = { background: '#005AB4', letter: '#FFFFFF', dot: '#FFD24D' } as const;

const LIGHT_PALETTE: Palette = {
  colors: LIGHT_COLORS,
  folderColors: {
    blue: { accent: '#1D5BC9', tint: '#E1EBFD' },
    teal: { accent: '#0F6E67', tint: '#D8F3EF' },
    green: { accent: '#15733A', tint: '#DEF4E3' },
    amber: { accent: '#9A4A08', tint: '#FDEFD3' },
    red: { accent: '#B9262F', tint: '#FDE4E4' },
    pink: { accent: '#B0175A', tint: '#FCE3EF' },
    purple: { accent: '#6435C9', tint: '#ECE5FD' },
    slate: { accent: '#475569', tint: '#E4E9F1' },
  },
  bannerGradient: ['#003B7A', '#004A9A', '#1E54B8'],
};

const DARK_PALETTE: Palette = {
  colors: {
    ...LIGHT_COLORS,
    background: '#0A1020',
    surface: '#162033',
    surfaceMuted: '#232E44',
    text: '#F1F5FB',
    textSecondary: '#A3B0C4',
    border: '#2A374E',
    primary: '#7DB4FB',
    primaryTint: '#16264A',
    onPrimary: '#0A1020',
    danger: '#FBA0A0',
    dangerTint: '#3D1A20',
    warning: '#F7C265',
    warningTint: '#382810',
    success: '#7BDD9A',
    successTint: '#13301F',
    inverseSurface: '#2F3D57',
    scrim: 'rgba(0, 0, 0, 0.66)',
    gridLine: '#3B4E70',
    paper: '#DCE4F2',
  },
  folderColors: {
    blue: { accent: '#93B8FB', tint: '#16264A' },
    teal: { accent: '#5EDCCB', tint: '#0F302F' },
    green: { accent: '#7BDD9A', tint: '#13301F' },
    amber: { accent: '#F7C265', tint: '#382810' },
    red: { accent: '#FBA0A0', tint: '#3D1A20' },
    pink: { accent: '#F8A0C8', tint: '#3B182C' },
    purple: { accent: '#C0A9FB', tint: '#291F4D' },
    slate: { accent: '#B8C4D6', tint: '#232E40' },
  },
  bannerGradient: LIGHT_PALETTE.bannerGradient,
};

const HIGH_CONTRAST_LIGHT_PALETTE: Palette = {
  colors: {
    ...LIGHT_COLORS,
    background: '#FFFFFF',
    surfaceMuted: '#E9ECF2',
    text: '#000000',
    textSecondary: '#262E3D',
    border: '#3B4456',
    outline: '#0F172A',
    primary: '#003B7A',
    danger: '#85111A',
    warning: '#663104',
    success: '#0A4D24',
    onHighlight: '#000000',
    inverseSurface: '#000000',
    onInverse: '#FFFFFF',
    onBannerSecondary: '#FFFFFF',
    bannerAccent: '#003B7A',
    scrim: 'rgba(0, 0, 0, 0.7)',
    gridLine: '#566072',
  },
  folderColors: {
    blue: { accent: '#123E8F', tint: '#E1EBFD' },
    teal: { accent: '#084B46', tint: '#D8F3EF' },
    green: { accent: '#0A4D24', tint: '#DEF4E3' },
    amber: { accent: '#663104', tint: '#FDEFD3' },
    red: { accent: '#85111A', tint: '#FDE4E4' },
    pink: { accent: '#820D40', tint: '#FCE3EF' },
    purple: { accent: '#47219A', tint: '#ECE5FD' },
    slate: { accent: '#2F3A4B', tint: '#E4E9F1' },
  },
  bannerGradient: ['#002650', '#002F63', '#003B7A'],
};

const HIGH_CONTRAST_DARK_PALETTE: Palette = {
  colors: {
    ...DARK_PALETTE.colors,
    background: '#000000',
    surface: '#0A0F1A',
    surfaceMuted: '#1A2233',
    text: '#FFFFFF',
    textSecondary: '#E2E8F2',
    border: '#A3B0C4',
    outline: '#F1F5FB',
    primary: '#A9CEFF',
    onPrimary: '#000000',
    danger: '#FFBDBD',
    onHighlight: '#000000',
    inverseSurface: '#232E44',
    onInverse: '#FFFFFF',
    inverseAccent: '#A9CEFF',
    onBannerSecondary: '#FFFFFF',
    bannerAccent: '#003B7A',
    scrim: 'rgba(0, 0, 0, 0.8)',
    gridLine: '#A3B0C4',
  },
  folderColors: DARK_PALETTE.folderColors,
  bannerGradient: HIGH_CONTRAST_LIGHT_PALETTE.bannerGradient,
};

export function getPalette(colorScheme: ColorScheme, isHighContrast: boolean): Palette {
  if (colorScheme === 'dark') {
    return isHighContrast ? HIGH_CONTRAST_DARK_PALETTE : DARK_PALETTE;
  }
  return isHighContrast ? HIGH_CONTRAST_LIGHT_PALETTE : LIGHT_PALETTE;
}
