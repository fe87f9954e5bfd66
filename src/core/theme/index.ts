export const colors = {
  ground: '#0A0A0B',
  row: '#151412',
  amber: '#FFB000',
  dimAmber: '#C98B06',
  attention: '#FFF1CF',
  cancelled: '#FF6259',
  stale: '#A1A1A8',
  unlit: '#2A2416',

  text: '#FFFFFF',
  hint: '#A1A1A8',
  primary: '#53C46C',
  late: '#FF9F0A',
  delete: '#D70015',
  fill: 'rgba(120,120,128,0.2)',
  line: 'rgba(161,161,168,0.16)',
  shade: 'rgba(0,0,0,0.4)',
  outline: 'rgba(161,161,168,0.35)',
} as const;

export type Color = keyof typeof colors;

/** A colour at a fifth of its strength, as the circle behind an icon. */
export function tint(color: 'amber' | 'primary' | 'hint' | 'late'): string {
  return `${colors[color]}33`;
}

export const frosting = {
  field: { glass: 'rgba(44,44,46,0.65)', solid: '#202022' },
  sheet: { glass: 'rgba(36,36,38,0.88)', solid: '#212123' },
  toast: { glass: 'rgba(52,52,55,0.94)', solid: '#323235' },
} as const;

export const space = {
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 14,
  large: 24,
  huge: 32,
  /** The smallest thing that a thumb can hit. */
  target: 44,
} as const;

export const radii = { row: 8, card: 12, control: 14, sheet: 30 } as const;

export const durations = { press: 200, page: 240 } as const;

export const COLUMN_WIDTH = 600;

export const fonts = {
  text: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  sign: 'BitcountPropSingle_500Medium',
  largeSign: 'BitcountPropSingle_400Regular',
} as const;
