import { Platform, type TextStyle, type ViewStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  field: '#F8FAFC',
  fieldBorder: '#E2E8F0',
  hairline: '#F1F5F9',
  rule: '#CBD5E1',
  disc: '#F3F4F6',
  placeholder: '#E5E7EB',
  text: '#111827',
  secondary: '#6B7280',
  onAccent: '#FFFFFF',
  banner: '#4F46E5',
  onBanner: '#FFFFFF',
  onBannerDisc: '#FFFFFF40',
  hero: '#D9DAF9',
  heroAccent: '#4338CA',
  marker: '#FEF08A',
  scrim: '#00000080',
  viewer: '#000000',

  switchOn: '#16A34A',
  switchOff: '#8B95A5',
  switchThumb: '#FFFFFF',
  accent: '#4F46E5',
  accentTint: '#EEF2FF',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#2563EB',
  infoTint: '#EFF6FF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  field: '#162033',
  fieldBorder: '#3B4A61',
  hairline: '#334155',
  rule: '#52627A',
  disc: '#334155',
  placeholder: '#334155',
  text: '#F8FAFC',
  secondary: '#94A3B8',
  onAccent: '#0F172A',
  banner: '#312E81',
  hero: '#312E81',
  heroAccent: '#A5B4FC',
  marker: '#713F12',
  scrim: '#000000A6',
  switchOn: '#22C55E',
  switchOff: '#64748B',
  accent: '#818CF8',
  accentTint: '#262759',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  success: '#34D399',
  successTint: '#0A2E1A',
  warning: '#F59E0B',
  warningTint: '#3B2A0A',
  danger: '#F87171',
  dangerTint: '#3B1A1A',
  info: '#60A5FA',
  infoTint: '#1E3A5F',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Each tone reads at 4.5 or more on a card, on the page and on its own tint. */
export type Tone =
  'accent' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

const CHILD_TONES: readonly Tone[] = ['accent', 'success', 'warning', 'info'];

/** Siblings differ in colour, by their place in the family. */
export function childTone(place: number): Tone {
  return CHILD_TONES[place % CHILD_TONES.length] ?? 'accent';
}

/** The drawn pictures keep their colours in both schemes. */
export const INKS = {
  paper: '#FFFFFF',
  rule: '#C7D2FE',
  cover: '#6366F1',
  coverShade: '#4338CA',
  pencil: '#FBBF24',
  pencilShade: '#F59E0B',
  wood: '#FDE7C3',
  lead: '#1E293B',
  eraser: '#FB7185',
  tick: '#10B981',
};

type TypeStep = Required<
  Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontWeight'>
>;

function typeStep(
  size: number,
  line: number,
  fontWeight: TypeStep['fontWeight'],
): TypeStep {
  return {
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: line * BROWSER_TEXT_SCALE,
    fontWeight,
  };
}

export const TYPE = {
  page: { ...typeStep(24, 32, '800'), letterSpacing: -0.5 },
  hero: typeStep(22, 30, '700'),
  section: { ...typeStep(20, 28, '800'), letterSpacing: -0.5 },
  card: typeStep(18, 26, '800'),
  heading: typeStep(16, 24, '700'),
  reading: typeStep(16, 24, '400'),
  row: typeStep(15, 22, '700'),
  body: typeStep(14, 21, '400'),
  label: typeStep(13, 18, '700'),
  meta: typeStep(13, 19, '500'),
  badge: typeStep(12, 16, '700'),
};
export type TypeVariant = keyof typeof TYPE;

// Browsers otherwise break Korean lines in the middle of a word.
export const WHOLE_WORDS = Platform.select({
  web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle,
});

export const CORNERS = {
  small: 8,
  row: 12,
  tile: 16,
  detail: 20,
  large: 24,
  sheet: 32,
  round: 999,
};

export const SPACE = {
  gutter: 20,
  gap: 12,
  section: 32,
  bottom: 40,
  target: 44,
};

export const SHADOWS = {
  row: '0 4px 10px #1E293B14',
  detail: '0 8px 16px #1E293B0F',
  large: '0 6px 12px #0000000A',
  header: '0 2px 10px #0000000F',
  accent: '0 4px 10px #4F46E54D',
  toast: '0 10px 20px #0000001A',
};

/** Keeps lines short on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle;
