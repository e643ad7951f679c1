export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { xs: 4, sm: 6, control: 8, card: 12, pill: 999 } as const;

export const TYPE_SCALE = {
  title: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  clock: { fontSize: 96, lineHeight: 112, fontWeight: '600' },
  stage: { fontSize: 56, lineHeight: 68, fontWeight: '700' },
  hint: { fontSize: 32, lineHeight: 40, fontWeight: '600' },
} as const;

export const SIZES = {
  touchTarget: 44,
  armControl: 94,
  emptyState: 360,
  sheet: 480,
  tabletFrom: 768,
  rail: 176,
  content: 920,
} as const;
