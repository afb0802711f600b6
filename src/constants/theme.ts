/** Design tokens. LOOK.md explains where each one is used. */

export const colors = {
  background: '#0B1A1F',
  /** Bars and wells that sit below the background. */
  backgroundDeep: '#07131A',
  surface: '#0D2832',
  surfaceRaised: '#14323D',
  surfaceSelected: '#10403F',
  /** Translucent fills that work on any gradient. */
  fill: 'rgba(255, 255, 255, 0.07)',
  fillSubtle: 'rgba(255, 255, 255, 0.04)',
  fillStrong: 'rgba(255, 255, 255, 0.14)',
  border: 'rgba(20, 184, 166, 0.2)',
  borderStrong: 'rgba(20, 184, 166, 0.35)',
  divider: 'rgba(20, 184, 166, 0.12)',
  backdrop: 'rgba(2, 8, 10, 0.72)',
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',

  textPrimary: '#FFFFFF',
  textSecondary: '#B4E4DD',
  textMuted: '#9DB8B4',
  /** Text and icons on primary, amber, violet or pink fills. */
  textOnColor: '#06171B',

  primary: '#14B8A6',
  primaryBright: '#2DD4BF',
  primaryLight: '#5EEAD4',
  primaryDark: '#0F766E',
  /** The facing person, terminology, warnings and Plus. */
  amber: '#FBBF24',
  /** Simultaneous mode and songs. */
  violet: '#A78BFA',
  /** Dates and dialects. */
  pink: '#F472B6',
  blue: '#60A5FA',
  success: '#34D399',
  danger: '#F87171',
  dangerFill: '#DC2626',
} as const;

/** Returns `hexColor` (#RRGGBB) with `opacity` (0 to 1) as its alpha channel. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** Returns the translucent fill behind an icon or label drawn in `hexColor`. */
export function getTint(hexColor: string): string {
  return withOpacity(hexColor, 0.14);
}

/** Returns the `boxShadow` of a control filled with `hexColor`. */
export function getGlow(hexColor: string): string {
  return `0px 6px 20px ${withOpacity(hexColor, 0.32)}`;
}

/** Color stops for expo-linear-gradient, from top to bottom. */
export const gradients = {
  hero: ['#11504F', colors.surface],
  date: ['#4A2140', colors.surface],
  premium: ['#3D3A1C', colors.surface],
  violet: ['#2C2B55', colors.surface],
  ownHalf: [colors.background, '#103939'],
  facingHalf: [colors.background, '#2E3220'],
  listening: [colors.background, '#1E283A'],
  orb: ['#99F6E4', colors.primary, '#6D6AF0'],
} as const;

export const shadows = {
  floating: '0px 10px 30px rgba(0, 0, 0, 0.5)',
  tabBar: '0px -4px 16px rgba(20, 184, 166, 0.1)',
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Horizontal margin of every screen. */
  gutter: 20,
} as const;

export const radii = { xs: 6, sm: 12, md: 16, lg: 20, xl: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  recordButton: 84,
  iconTile: 44,
  maxContentWidth: 560,
  maxDialogWidth: 380,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** Milliseconds. */
export const durations = { fast: 150, normal: 250, slow: 400, pulse: 1400 } as const;

export type FontWeight = '400' | '600' | '700' | '800';

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing?: number;
}

/** The variants of AppText, which adds the font family and adapts them to the script. */
export const typography = {
  display: { fontSize: 38, lineHeight: 44, fontWeight: '800', letterSpacing: -0.8 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  translation: { fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.7 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof typography;
