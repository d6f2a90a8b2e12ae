export const COLORS = {
  background: '#F0E6D2',
  header: '#D9C6A5',
  surface: '#FFFDF8',
  input: '#F7F2EA',
  border: '#E5D4C1',
  outline: '#A68B5B',
  text: '#33261A',
  muted: '#6B5D4F',
  heading: '#7A4F2F',
  primary: '#566044',
  'primary-subtle': '#E6EAD9',
  warning: '#8A5A00',
  'warning-subtle': '#FAEFD4',
  'warning-border': '#E8CF96',
  danger: '#9A3B26',
  'danger-subtle': '#F8E4DC',
  'danger-border': '#E3B5A5',
  favorite: '#B07D1A',
  incomplete: '#B5651D',
  viewer: '#211A13',
  scrim: 'rgba(33, 26, 19, 0.6)',
} as const;
export type ColorName = keyof typeof COLORS;

export const GRADE_COLORS = {
  Mint: '#2F5D50',
  Fine: '#4A5D23',
  VeryGood: '#656E55',
  Good: '#8A6A1F',
  Fair: '#A2571F',
  Poor: '#9A3B26',
} as const;

/** One family per face: on Android, `fontWeight` or `fontStyle` selects the system font. */
export const FONT_FAMILIES = {
  caps: 'MateSC-Regular',
  serif: 'CrimsonText-Regular',
  'serif-italic': 'CrimsonText-Italic',
  'serif-semibold': 'CrimsonText-SemiBold',
} as const;

export const RADII = { card: 16, button: 14, input: 12, photo: 8, badge: 6 } as const;

export const SHADOWS = {
  card: { boxShadow: '0 4px 12px rgba(139, 94, 60, 0.08)' },
  floating: { boxShadow: '0 6px 16px rgba(51, 38, 26, 0.3)' },
} as const;

export const PAGE_PADDING = 16;
export const CARD_GAP = 12;
/** The width of the centered column on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
