import { createCenteredBox } from './geometry';
import type { Box, PlanLandmark, PlanPoint } from './plan';
import { planColors } from './planColors';

/** SVG elements in screen points, drawn around the origin, and the box that they fill. */
export interface Graphic {
  box: Box;
  markup: string;
}

const FONT_SIZE = 12;
const LINE_HEIGHT = 14;
const MAX_LINE_LENGTH = 16;
const MAX_LINE_COUNT = 3;

/** Stroked paths in a 12-point square centered on the origin. */
const ICON_PATHS: Record<PlanLandmark['kind'] | 'restaurant', string> = {
  restaurant:
    'M-5-6v3.5a2.2 2.2 0 0 0 4.4 0V-6M-2.8-6V6M4.8 6V-6C2.5-5 2-2 2 1h2.8',
  checkpoint:
    'M0-5.5 4.8-3.5C4.8 1 3 4 0 5.5-3 4-4.8 1-4.8-3.5ZM-2 0l1.5 1.5 2.5-3',
  station:
    'M-2-5h4a2 2 0 0 1 2 2v4a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2v-4a2 2 0 0 1 2-2ZM-4-1h8M-2 3l-1.5 2.5M2 3l1.5 2.5',
  escalator: 'M-5.5 4.5h2.5l6-6.5h2.5M-2-1v1.5M-2-4v.1',
  elevator: 'M-3-1.5 0-5l3 3.5ZM-3 1.5 0 5l3-3.5Z',
  stairs: 'M-5 4.5h3v-3h3v-3h3v-3h1.5',
};

/** CDATA, because react-native-svg decodes no entities. Without angle brackets, `text` cannot end the section. */
function escapeText(text: string): string {
  return `<![CDATA[${text.replace(/</g, '‹').replace(/>/g, '›')}]]>`;
}

/** An upper estimate for Inter SemiBold, as core cannot measure text. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[ijlftr1I .,'()-]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW]/g)?.length ?? 0;
  return Math.ceil(
    FONT_SIZE * (0.65 * text.length - 0.29 * narrowCount + 0.27 * wideCount),
  );
}

function wrapText(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines[lines.length - 1];
    if (lastLine && `${lastLine} ${word}`.length <= MAX_LINE_LENGTH) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines.length > MAX_LINE_COUNT
    ? [...lines.slice(0, MAX_LINE_COUNT - 1), `${lines[MAX_LINE_COUNT - 1]}…`]
    : lines;
}

export interface LabelStyle {
  color: string;
  /** A label with a background is a sign; one without has a halo. */
  background?: string;
}

/** Where a label goes: its near edge is `gap` points from `origin` along the unit vector `direction`. */
export interface LabelOffset {
  direction: PlanPoint;
  gap: number;
  origin?: PlanPoint;
}

export function renderLabel(
  text: string,
  { color, background }: LabelStyle,
  { direction: [directionX, directionY], gap, origin = [0, 0] }: LabelOffset,
): Graphic {
  const lines = wrapText(text);
  const width =
    Math.max(...lines.map(estimateTextWidth)) + (background ? 14 : 3);
  const height = lines.length * LINE_HEIGHT + (background ? 8 : 0);
  const x = Math.round(origin[0] + directionX * (gap + width / 2));
  const y = Math.round(origin[1] + directionY * (gap + height / 2));
  const box = createCenteredBox([x, y], width, height);
  const firstBaseline = y + 4.4 - ((lines.length - 1) * LINE_HEIGHT) / 2;
  const renderLines = (paint: string) =>
    lines
      .map(
        (line, index) =>
          `<text x="${x}" y="${
            firstBaseline + index * LINE_HEIGHT
          }" font-size="${FONT_SIZE}" text-anchor="middle" ${paint}>${escapeText(
            line,
          )}</text>`,
      )
      .join('');
  // react-native-svg has no paint-order, so a halo is a second copy of the text.
  const backdrop = background
    ? `<rect x="${box.left}" y="${box.top}" width="${width}" height="${height}" rx="6" fill="${background}"/>`
    : renderLines(
        `fill="none" stroke="${planColors.halo}" stroke-width="3" stroke-linejoin="round"`,
      );
  return { box, markup: backdrop + renderLines(`fill="${color}"`) };
}

function renderIcon(
  name: keyof typeof ICON_PATHS,
  color: string,
  transform = 'scale(1)',
): string {
  return `<path d="${ICON_PATHS[name]}" transform="${transform}" fill="none" stroke="${color}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function renderLandmark(kind: PlanLandmark['kind']): Graphic {
  const [fill, color] =
    kind === 'checkpoint'
      ? [planColors.sign, planColors.halo]
      : [planColors.halo, planColors.label];
  return {
    box: createCenteredBox([0, 0], 20),
    markup:
      `<rect x="-9" y="-9" width="18" height="18" rx="5" fill="${fill}" stroke="${color}"/>` +
      renderIcon(kind, color),
  };
}

interface PinStyle {
  /** More than 1 for pins that would overlap at this zoom. */
  count: number;
  isOpen: boolean;
  isSelected: boolean;
}

/** A balloon whose tip is the origin. */
export function renderPin({ count, isOpen, isSelected }: PinStyle): Graphic {
  const scale = isSelected ? 1.3 : 1;
  const box = {
    left: -15 * scale,
    top: -35 * scale,
    width: 30 * scale,
    height: 37 * scale,
  };
  const content =
    count > 1
      ? `<text y="-15.3" font-size="13" text-anchor="middle" fill="${planColors.halo}">${count}</text>`
      : renderIcon(
          'restaurant',
          planColors.halo,
          'translate(0 -20) scale(1.1)',
        );
  const fill = isOpen ? planColors.pin : planColors.closedPin;
  return {
    box,
    markup: `<g transform="scale(${scale})"><path d="M0 0C-2-4-3.5-6-7-8.2A13.7 13.7 0 1 1 7-8.2C3.5-6 2-4 0 0Z" fill="${fill}" stroke="${planColors.halo}" stroke-width="2" stroke-linejoin="round"/>${content}</g>`,
  };
}

export function renderUserDot(): Graphic {
  return {
    box: createCenteredBox([0, 0], 36),
    markup: `<circle r="18" fill="${planColors.user}" opacity="0.18"/><circle r="7.5" fill="${planColors.user}" stroke="${planColors.halo}" stroke-width="3"/>`,
  };
}

export function renderRouteStop(): Graphic {
  return {
    box: createCenteredBox([0, 0], 14),
    markup: `<circle r="5" fill="${planColors.halo}" stroke="${planColors.sign}" stroke-width="3"/>`,
  };
}
