import type { PickupZone } from '../api/restaurants';
import { movePoint, roundPoint } from './geometry';
import type { Plan, PlanLine, PlanPoint } from './plan';
import { planColors } from './planColors';
import { projectBounds } from './projection';

export const JET_BRIDGE_METERS = 9;
/** An Android ground overlay is one texture; 3072 px a side decodes to at most 36 MB. */
const MAX_OVERLAY_PIXELS = 3072;
const MAX_OVERLAY_PIXELS_PER_METER = 4;

export function formatPath(lines: PlanPoint[][]): string {
  return lines.map(points => `M${points.join(' ')}`).join('');
}

function renderStroke(lines: PlanPoint[][], color: string, width: number) {
  return `<path d="${formatPath(
    lines,
  )}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function renderFill(rings: PlanPoint[][], color: string) {
  return `<path d="${formatPath(rings)}" fill="${color}"/>`;
}

function renderLines(plan: Plan): string {
  const selectLines = (kind: PlanLine['kind']) =>
    plan.lines.filter(line => line.kind === kind).map(line => line.points);
  return [
    renderStroke(selectLines('road'), planColors.roadOutline, 17),
    renderStroke(selectLines('road'), planColors.road, 14),
    renderStroke(selectLines('train'), planColors.train, 5),
    '<g stroke-dasharray="12 12" stroke-linecap="butt">',
    renderStroke(selectLines('train'), planColors.road, 2.5),
    '</g>',
  ].join('');
}

/** Every outline is drawn under every fill, so halls that touch read as one space. */
function renderZone(plan: Plan, level: number, zone: PickupZone): string {
  const { fill, outline } = planColors.zones[zone];
  const halls = plan.halls.filter(
    hall => hall.level === level && hall.zone === zone,
  );
  return [
    renderStroke(
      halls.flatMap(hall => hall.rings),
      outline,
      3,
    ),
    ...halls.map(hall => renderFill(hall.rings, fill)),
  ].join('');
}

function renderJetBridges(plan: Plan, level: number): string {
  const bridges = plan.gates
    .filter(gate => gate.level === level)
    .map(({ point, direction }) => [
      point,
      roundPoint(movePoint(point, direction ?? [0, 0], JET_BRIDGE_METERS)),
    ]);
  return renderStroke(bridges, planColors.zones.after_security.outline, 4);
}

/** SVG elements for one level's shapes, in meters. Text is left to layoutSymbols, which keeps it legible at any zoom. */
export function renderLevel(plan: Plan, level: number): string {
  return [
    '<g fill-rule="evenodd" stroke-linejoin="round" stroke-linecap="round">',
    renderLines(plan),
    ...plan.terminals.map(({ rings }) =>
      renderFill(rings, planColors.footprint),
    ),
    renderJetBridges(plan, level),
    renderZone(plan, level, 'before_security'),
    renderZone(plan, level, 'after_security'),
    '</g>',
  ].join('');
}

/** An opaque SVG document that covers exactly `plan.bounds`, sized for rasterizing. */
export function renderOverlayDocument(plan: Plan, level: number): string {
  const { width, height } = projectBounds(plan.bounds);
  const scale = Math.min(
    MAX_OVERLAY_PIXELS_PER_METER,
    MAX_OVERLAY_PIXELS / Math.max(width, height),
  );
  const pixelWidth = Math.round(width * scale);
  const pixelHeight = Math.round(height * scale);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">`,
    `<rect width="${width}" height="${height}" fill="${planColors.ground}"/>`,
    renderLevel(plan, level),
    '</svg>',
  ].join('');
}
