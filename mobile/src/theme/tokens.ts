// The one source of the look. Tailwind's theme and the CSS variables derive from it.

const constant = {
  white: '#FFFFFF',
  scrim: '#000000A6',
  action: '#2563EB',
  danger: '#DC2626',
  sell: '#15803D',
  free: '#2563EB',
  trade: '#C2410C',
  wanted: '#7E22CE',
  plot: '#78481F',
};

/** A plain role is a fill under white text. Its `-ink` is for text, on the page, a card or its `-tint`. */
const light = {
  ...constant,
  page: '#F1F2F6',
  card: '#FFFFFF',
  recessed: '#F5F5F5',
  fill: '#E2E4EA',
  line: '#E5E5E5',
  'line-strong': '#D4D4D4',
  ink: '#171717',
  second: '#525252',
  faint: '#636363',
  'action-ink': '#1D4ED8',
  'action-tint': '#DBEAFE',
  'danger-ink': '#B91C1C',
  'danger-tint': '#FEE2E2',
  'success-ink': '#166534',
  'success-tint': '#DCFCE7',
  'warning-ink': '#92400E',
  'warning-tint': '#FEF3C7',
  backdrop: '#00000066',
};

export type ColorRole = keyof typeof light;

const dark: Record<ColorRole, string> = {
  ...constant,
  page: '#0A0A0A',
  card: '#171717',
  recessed: '#262626',
  fill: '#2B2B2B',
  line: '#262626',
  'line-strong': '#404040',
  ink: '#FAFAFA',
  second: '#B5B5B5',
  faint: '#9C9C9C',
  'action-ink': '#7AB2FB',
  'action-tint': '#172554',
  'danger-ink': '#F87171',
  'danger-tint': '#450A0A',
  'success-ink': '#4ADE80',
  'success-tint': '#052E16',
  'warning-ink': '#FBBF24',
  'warning-tint': '#451A03',
  backdrop: '#00000099',
};

export const palettes = { light, dark };

export const radii = { none: 0, sm: 6, md: 10, lg: 14, xl: 20, '2xl': 28, full: 9999 };

/** One file for each weight: a weight on top of a weighted file fakes bold on Android. */
export const typefaces = {
  regular: 'DMSans_400Regular',
  strong: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
};

const face = (
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
  fontFamily = typefaces.regular,
) => ({
  fontSize,
  lineHeight,
  letterSpacing,
  fontFamily,
});

export const typeScale = {
  display: face(34, 38, -0.7, typefaces.bold),
  headline: face(28, 33, -0.5, typefaces.bold),
  title: face(22, 27, -0.3, typefaces.strong),
  heading: face(18, 23, -0.2, typefaces.strong),
  body: face(16, 24, 0),
  callout: face(15, 22, 0),
  label: face(14, 20, 0.1),
  note: face(13, 18, 0.2),
  caption: face(12, 16, 0.3),
  badge: { ...face(11, 14, 0.6, typefaces.strong), textTransform: 'uppercase' as const },
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  dock: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.14)' },
  bar: { boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.1)' },
  sheet: { boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.16)' },
  post: { boxShadow: '0 3px 8px rgba(220, 38, 38, 0.35)' },
};

export const pressSpring = { dampingRatio: 1, duration: 280 };
export const sheetSpring = { dampingRatio: 0.8, duration: 300 };
export const SHEET_EXIT_MS = 180;

/** The product's mark, a house with a sprout cut out of it, as an even-odd path in a 100-point square. */
export const emblem =
  'M46.5 19.5a5.5 5.5 0 0 1 7 0l25 20.5a6 6 0 0 1 2.2 4.6V74a6 6 0 0 1-6 6H52.5V68c11 .5 17-6.5 16.5-19-10.5 0-16.5 4-18.5 11-1.5-9-7.5-15-20.5-15-.5 13 5.5 20 17.5 20v15H25.3a6 6 0 0 1-6-6V44.6a6 6 0 0 1 2.2-4.6Z';
