export const spacing = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  input: 10,
  button: 12,
  card: 14,
  dialog: 16,
  panel: 20,
  photo: 22,
  pill: 999,
} as const;

export const shadows = {
  card: '0 3px 6px rgba(0, 0, 0, 0.06)',
  dialog: '0 8px 16px rgba(0, 0, 0, 0.12)',
  raisedButton: '0 8px 8px rgba(0, 0, 0, 0.2)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 65;
export const TAB_BUTTON_OVERHANG = 14;
