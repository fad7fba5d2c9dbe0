import { createCollisionIndex } from './collisionIndex';
import {
  createCenteredBox,
  listConsecutivePairs,
  measureDistance,
  movePoint,
} from './geometry';
import type { Box, PlanPoint } from './plan';
import {
  renderLabel,
  type Graphic,
  type LabelOffset,
  type LabelStyle,
} from './renderSymbols';

const LINE_CLEARANCE = 6;

/** A graphic of constant screen size whose origin is fixed to a point of the plan. */
export interface MapSymbol extends Graphic {
  key: string;
  point: PlanPoint;
  /** For screen readers; absent on decoration. */
  accessibleName?: string;
  /** Present on a symbol that can be pressed. */
  pinIds?: string[];
}

interface LabelRequest {
  key: string;
  point: PlanPoint;
  text: string;
  style: LabelStyle;
  /** In order of preference. */
  offsets: LabelOffset[];
  /** A required label takes its first offset when none is free; any other is dropped. */
  isRequired?: boolean;
}

export type SymbolPlacer = ReturnType<typeof createSymbolPlacer>;

/** `scale` is in screen points per meter. Symbols added first win a collision. */
export function createSymbolPlacer(scale: number) {
  const symbols: MapSymbol[] = [];
  const index = createCollisionIndex();

  function getScreenBox({ point: [x, y], box }: MapSymbol): Box {
    return { ...box, left: box.left + x * scale, top: box.top + y * scale };
  }

  function addSymbol(symbol: MapSymbol): void {
    symbols.push(symbol);
    index.addBox(getScreenBox(symbol));
  }

  function tryAddSymbol(symbol: MapSymbol): boolean {
    const isFree = !index.hasCollision(getScreenBox(symbol));
    if (isFree) {
      addSymbol(symbol);
    }
    return isFree;
  }

  function addLabel(request: LabelRequest): void {
    const { key, point, text, style, offsets, isRequired } = request;
    const createSymbol = (offset: LabelOffset) => ({
      key,
      point,
      ...renderLabel(text, style, offset),
    });
    const isPlaced = offsets.some(offset => tryAddSymbol(createSymbol(offset)));
    if (!isPlaced && isRequired) {
      addSymbol(createSymbol(offsets[0]!));
    }
  }

  /** Keeps later symbols off a line. */
  function reserveLine(points: PlanPoint[]): void {
    for (const [start, end] of listConsecutivePairs(points)) {
      const offset = movePoint(end, start, -1);
      const stepCount = (measureDistance(start, end) * scale) / LINE_CLEARANCE;
      for (let step = 0; step < stepCount; step++) {
        const [x, y] = movePoint(start, offset, step / stepCount);
        index.addBox(createCenteredBox([x * scale, y * scale], LINE_CLEARANCE));
      }
    }
  }

  return { reserveLine, scale, symbols, addSymbol, tryAddSymbol, addLabel };
}
