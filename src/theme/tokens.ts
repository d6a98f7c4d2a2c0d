export const colors = {
  pageTop: '#080C18',
  pageMiddle: '#111B33',
  pageBottom: '#0C0F14',
  card: '#121A2B',
  raised: '#16223A',
  border: '#26334D',
  track: '#2A3650',
  fieldBorder: '#62708A',
  text: '#FFFFFF',
  textSecondary: '#C9D1D9',
  textMuted: '#97A3B6',
  textOnAccent: '#0B1020',
  early: '#8EB5EA',
  active: '#BFA1F2',
  transition: '#F2A6B8',
  running: '#F6B98A',
  switchOn: '#5F8FD6',
  brown: '#C49A6C',
  moon: '#F9DFC0',
  green: '#6EC994',
  amber: '#F2C86F',
  red: '#FF8A80',
} as const;

export const spacing = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, mainButton: 88, iconTile: 38 } as const;

export const motion = { pressMs: 100, pressScale: 0.97, fadeMs: 220 } as const;

/** At the centre of the sky's glow: the most at which muted text keeps 4.5:1 contrast. */
export const GLOW_OPACITY = 0.17;
