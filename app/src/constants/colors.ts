export const colors = {
  page: '#F7FAF8',
  card: '#FFFFFF',
  input: '#F9FFFB',
  neutralSurface: '#F1F5F9',
  scrim: 'rgba(0, 0, 0, 0.35)',
  transparent: 'transparent',

  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#6B7280',
  textOnFill: '#FFFFFF',
  placeholder: '#64748B',

  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  divider: '#E5EFE8',

  /** Rings, progress fills and outlines. Its contrast is too low for text. */
  brand: '#43B05C',
  /** The centre button, ticks and the chart line. Its contrast is too low for text. */
  accent: '#16A34A',
  /** Green text, and fills under white labels. */
  primary: '#047857',
  primarySurface: '#DCFCE7',
  primaryBorder: '#86EFAC',

  calories: '#0F766E',
  warning: '#B45309',
  danger: '#B91C1C',
  dangerIcon: '#EF4444',
  flame: '#EA580C',
  water: '#2563EB',
  waterIcon: '#3B82F6',

  darkCard: '#1E293B',
  darkTile: '#334155',
  darkBorder: '#475569',
  darkTrack: '#0F172A',
  textOnDark: '#F5FEF2',
  caloriesOnDark: '#F59E0B',
  remainingOnDark: '#93C5FD',

  protein: '#8B5CF6',
  carbs: '#F59E0B',
  fat: '#16A34A',
  fiber: '#14B8A6',
} as const;

export type ColorName = keyof typeof colors;

export const noticeColors = {
  success: { fill: '#DCFCE7', border: '#86EFAC', text: '#047857' },
  warning: { fill: '#FFF7ED', border: '#FDBA74', text: '#7C2D12' },
  error: { fill: '#FEE2E2', border: '#FECACA', text: '#7F1D1D' },
  information: { fill: '#EFF6FF', border: '#BFDBFE', text: '#1E3A8A' },
} as const;

export type NoticeTone = keyof typeof noticeColors;
