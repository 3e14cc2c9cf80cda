import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FFFFFF',
  surface: '#FDF7EA',
  fill: '#F3F0E8',
  border: '#E6E1D4',
  outline: '#B9B3A3',
  text: '#1C1B18',
  muted: '#68645B',
  accent: '#1E7A3C',
  onAccent: '#FFFFFF',
  accentSoft: '#E7F4E8',
  danger: '#C22F20',
  onDanger: '#FFFFFF',
  dangerSoft: '#FCEBE7',
  inverse: '#2A2823',
  onInverse: '#F4F1E8',
  inverseAccent: '#74D38E',
  sheet: '#FFFFFF',
  cutBorder: '#3A3832',
  shadow: 'rgba(60, 48, 20, 0.18)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121210',
  surface: '#1D1C18',
  fill: '#2A2823',
  border: '#35332C',
  outline: '#5E5A4F',
  text: '#F4F1E8',
  muted: '#ABA698',
  accent: '#74D38E',
  onAccent: '#08240F',
  accentSoft: '#1A3122',
  danger: '#FF8A7A',
  onDanger: '#2E0904',
  dangerSoft: '#3A1E1A',
  inverse: '#F3F0E8',
  onInverse: '#1C1B18',
  inverseAccent: '#1A6B35',
  sheet: '#1D1C18',
  cutBorder: '#35332C',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  cut: 4,
  tag: 6,
  chip: 10,
  button: 12,
  card: 16,
  sheet: 24,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  chip: 36,
  button: 48,
  largeButton: 54,
  icon: 24,
  smallIcon: 18,
};

export const durations = { short: 150, medium: 200, long: 250 };

export const opacities = { pressed: 0.55, disabled: 0.38, visited: 0.45 };

export const CUT_ASPECT_RATIO = 211 / 300;

export const MAX_FONT_SCALE = 1.5;

export const DISPLAY_FONT = 'RobotoCondensed-Bold';

export const typography = {
  brand: { fontFamily: DISPLAY_FONT, fontSize: 52, lineHeight: 60 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 38 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 27 },
  code: { fontFamily: DISPLAY_FONT, fontSize: 17, lineHeight: 22 },
  smallCode: { fontFamily: DISPLAY_FONT, fontSize: 13, lineHeight: 17 },
  heading: { fontWeight: '700', fontSize: 20, lineHeight: 27 },
  section: { fontWeight: '700', fontSize: 17, lineHeight: 23 },
  lead: { fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontWeight: '700', fontSize: 15, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontWeight: '700', fontSize: 14, lineHeight: 19 },
  captionStrong: { fontWeight: '700', fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontWeight: '700', fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
