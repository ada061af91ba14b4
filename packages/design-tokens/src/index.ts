export const PRODUCT_NAME = 'Meeting Scheduling Admin';

export const LIGHT_COLORS = {
  background: '#F5F5F2',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  fill: '#ECECE8',
  border: '#E3E3DE',
  text: '#161A19',
  textMuted: '#626966',
  accent: '#0B6B5A',
  onAccent: '#FFFFFF',
  accentSoft: '#E0F0EB',
  danger: '#C2321F',
  dangerSoft: '#FBE9E6',
  warning: '#8A5300',
  warningSoft: '#FCF0D9',
  scrim: '#0E111073',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#0E1110',
  surface: '#1A1E1D',
  surfaceRaised: '#3A4140',
  fill: '#262B2A',
  border: '#2C3231',
  text: '#F1F4F3',
  textMuted: '#9BA4A1',
  accent: '#52D0B3',
  onAccent: '#06231D',
  accentSoft: '#143830',
  danger: '#FF8A78',
  dangerSoft: '#3D1D18',
  warning: '#F2BF66',
  warningSoft: '#3A2C10',
  scrim: '#000000A6',
};

export const PALETTE_NAMES = ['teal', 'blue', 'purple', 'pink', 'orange', 'gold'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

interface PaletteEntry {
  solid: string;
  light: { background: string; text: string };
  dark: { background: string; text: string };
}

/** Meeting type and avatar colors. Each `text` has a contrast of at least 4.5:1 on its `background`. */
export const PALETTE: Record<PaletteName, PaletteEntry> = {
  teal: {
    solid: '#14A38B',
    light: { background: '#DCF1ED', text: '#0B6B5A' },
    dark: { background: '#12332D', text: '#52D0B3' },
  },
  blue: {
    solid: '#3B76F0',
    light: { background: '#E0E9FD', text: '#2450A8' },
    dark: { background: '#19253F', text: '#8AB0FA' },
  },
  purple: {
    solid: '#8257E6',
    light: { background: '#EBE4FB', text: '#5B3AAB' },
    dark: { background: '#29213F', text: '#B79DF5' },
  },
  pink: {
    solid: '#DB4C8F',
    light: { background: '#FAE2ED', text: '#992E61' },
    dark: { background: '#3A1E2C', text: '#F095BF' },
  },
  orange: {
    solid: '#E8762C',
    light: { background: '#FCE9DD', text: '#964512' },
    dark: { background: '#3B2618', text: '#F5A973' },
  },
  gold: {
    solid: '#C99A0A',
    light: { background: '#F6EFD8', text: '#735706' },
    dark: { background: '#352D12', text: '#E3C25C' },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { card: 16, control: 14, chip: 10, badge: 8 };

export const TEXT_SIZES = {
  largeTitle: { fontSize: 32, lineHeight: 38 },
  title: { fontSize: 24, lineHeight: 30 },
  headline: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** Maps `name` to a stable palette entry, so that one person has one avatar color everywhere. */
export function getAvatarPaletteName(name: string): PaletteName {
  const codePointSum = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return PALETTE_NAMES[codePointSum % PALETTE_NAMES.length] ?? 'teal';
}

/** Returns the first letter of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
