import { palette } from '../palette';

/** Cool and quiet, so that the orange pins and route read first. Yellow is kept for the traveler's own gate. */
export const planColors = {
  ground: '#F1F3F5',
  road: '#FFFFFF',
  roadOutline: '#D8DDE4',
  train: '#A9B4C2',
  footprint: '#D5DBE3',
  zones: {
    before_security: { fill: '#FDF0D3', outline: '#BFA36A' },
    after_security: { fill: '#BFD8F3', outline: '#6690C0' },
  },
  sign: '#1B2F4B',
  concourseSign: '#2F66A8',
  label: '#44566E',
  halo: palette.surface,
  flightGate: '#FFD23F',
  route: palette.brand,
  pin: palette.brandFill,
  closedPin: palette.secondary,
  pinLabel: '#9A3D00',
  user: '#1A73E8',
} as const;
