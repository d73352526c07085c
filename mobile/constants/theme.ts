import type { TextStyle } from 'react-native';

export const colours = {
  ink: '#11224E',
  inkSoft: '#565E6C',
  page: '#F2F2F7',
  surface: '#FFFFFF',
  strip: '#F5F6FA',
  tint: '#FFF4EC',
  hairline: '#E5E7EB',
  track: '#C9CDD6',
  brand: '#F87B1B',
  brandEdge: '#DD6408',
  brandText: '#B04A00',
  fieldEdge: '#7C8494',
  panic: '#9F1239',
  panicTint: '#FFE9EE',
  warning: '#FFE066',
  success: '#0F6B5C',
  successSoft: '#7CC7B6',
  successTint: '#E3F6F0',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  neutralTint: '#ECEEF2',
  scrim: 'rgba(17, 34, 78, 0.55)',
} as const;

export type Colour = keyof typeof colours;

/** A status's ground and the colour of what is drawn on it. Orange is never a status. */
export const tones = {
  neutral: { ground: 'neutralTint', ink: 'inkSoft' },
  success: { ground: 'successTint', ink: 'success' },
  warning: { ground: 'warning', ink: 'ink' },
  panic: { ground: 'panic', ink: 'surface' },
  info: { ground: 'infoTint', ink: 'info' },
  error: { ground: 'panicTint', ink: 'panic' },
  offline: { ground: 'ink', ink: 'surface' },
} as const satisfies Record<string, { ground: Colour; ink: Colour }>;

export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { strip: 8, control: 12, card: 16, dialog: 20, pill: 999 } as const;

export const shadows = {
  card: '0 2px 6px rgba(17, 34, 78, 0.07)',
  raised: '0 10px 28px rgba(17, 34, 78, 0.16)',
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 48;

export const widths = { wide: 900, content: 760, list: 390, rail: 96, dialog: 420 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, color: colours.ink },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, color: colours.ink },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24, color: colours.ink },
  title: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22, color: colours.ink },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colours.ink },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, color: colours.ink },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colours.inkSoft },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colours.inkSoft },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, color: colours.ink },
} as const satisfies Record<string, TextStyle>;
