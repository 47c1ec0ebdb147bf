/** The paints of the food drawings. */
export const inks = {
  white: '#FFFDF7',
  cream: '#F6E7C8',
  tan: '#E8B56B',
  yellow: '#FBC740',
  orange: '#F58634',
  red: '#E2483D',
  pink: '#F7A1A8',
  green: '#7BC75A',
  leaf: '#2F8F4E',
  brown: '#A65A2E',
  cocoa: '#5B2E1A',
  blue: '#6DB7E3',
  steel: '#B8C4D0',
  charcoal: '#1E232B',
} as const;

export type Ink = keyof typeof inks;

/** The gradients behind them. */
export const grounds = [
  ['#8A3B12', '#3D1709'],
  ['#7D2238', '#340E1A'],
  ['#34418C', '#161B42'],
  ['#12667A', '#082C38'],
  ['#23664A', '#0D2C21'],
  ['#5E3580', '#27143B'],
  ['#3D4A5E', '#1A212D'],
] as const;
