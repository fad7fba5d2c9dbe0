import { palette } from '../palette';

/** Cool and quiet, so that the orange pins and route read first. Yellow is kept for the traveler's own gate. */
export const planColors = {
  ground: '#F1F3F5',
  road: '#FFFFFF',
  roadOutline: '#DFE3E8',
  train: '#A9B4C2',
  footprint: '#DDE2E8',
  zones: {
    before_security: { fill: '#FFF8EA', outline: '#C9B58C' },
    after_security: { fill: '#CFE2F6', outline: '#7FA3CB' },
  },
  sign: '#1B2F4B',
  label: '#44566E',
  halo: palette.surface,
  flightGate: '#FFD23F',
  route: palette.brand,
  pin: palette.brandFill,
  closedPin: palette.secondary,
  pinLabel: '#9A3D00',
  user: '#1A73E8',
} as const;
