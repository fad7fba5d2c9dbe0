import { useMemo, type KeyboardEvent, type MouseEvent } from 'react';
import { pointer } from 'd3-selection';
import {
  getLayoutScale,
  selectVisibleSymbols,
  type MapFocus,
} from '../core/plans/camera';
import { getBoxCenter } from '../core/plans/geometry';
import { addUserSymbol, layoutSymbols } from '../core/plans/layoutSymbols';
import type { MapScene } from '../core/plans/mapScene';
import type { PlanPoint } from '../core/plans/plan';
import { planColors } from '../core/plans/planColors';
import PlanCanvas from './PlanCanvas';
import styles from './PlanViewer.module.css';
import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;
const PAN_STEP_PIXELS = 24;

interface PlanViewerProps {
  label: string;
  scene: MapScene;
  /** The view is fitted to it whenever its identity changes. */
  focus: MapFocus;
  /** A CSS `font` value for Inter SemiBold, which the app and the console name differently. */
  font: string;
  isInteractive: boolean;
  userPoint?: PlanPoint | null;
  onPinsPress?(pinIds: string[]): void;
  /** Gets a clicked point, or the view's center on Enter. */
  onPointSelect?(point: PlanPoint): void;
}

/** The plan view of the browser app and the console. It fills its positioned parent. */
export default function PlanViewer({
  label,
  scene,
  focus,
  font,
  isInteractive,
  userPoint,
  onPinsPress,
  onPointSelect,
}: PlanViewerProps) {
  const { surfaceRef, size, transform, zoomBy, panBy } = useZoom(
    scene.plan.bounds,
    focus,
    isInteractive,
  );
  const layoutScale = getLayoutScale(transform.k);
  const allSymbols = useMemo(
    () => layoutSymbols(scene, layoutScale),
    [scene, layoutScale],
  );
  const viewport = {
    left: transform.invertX(0),
    top: transform.invertY(0),
    width: (size?.width ?? 0) / transform.k,
    height: (size?.height ?? 0) / transform.k,
  };
  const symbols = selectVisibleSymbols(
    addUserSymbol(allSymbols, userPoint),
    viewport,
    transform.k,
  );

  function handleKeyDown(event: KeyboardEvent) {
    const actions: Record<string, () => void> = {
      ArrowLeft: () => panBy(PAN_STEP_PIXELS, 0),
      ArrowRight: () => panBy(-PAN_STEP_PIXELS, 0),
      ArrowUp: () => panBy(0, PAN_STEP_PIXELS),
      ArrowDown: () => panBy(0, -PAN_STEP_PIXELS),
      '+': () => zoomBy(ZOOM_STEP),
      '-': () => zoomBy(1 / ZOOM_STEP),
      Enter: () => onPointSelect?.(getBoxCenter(viewport)),
    };
    const action = actions[event.key];
    const isBrowserShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (action && !isBrowserShortcut && event.target === event.currentTarget) {
      event.preventDefault();
      action();
    }
  }

  function handleClick(event: MouseEvent) {
    onPointSelect?.(
      transform.invert(pointer(event.nativeEvent, event.currentTarget)),
    );
  }

  return (
    <div
      className={styles.viewer}
      style={{ font, color: planColors.sign, background: planColors.ground }}
    >
      <div
        ref={surfaceRef}
        role={isInteractive ? 'group' : 'img'}
        aria-label={label}
        tabIndex={isInteractive ? 0 : undefined}
        className={styles.surface}
        data-selects-point={Boolean(onPointSelect)}
        onKeyDown={handleKeyDown}
        onClick={handleClick}
      >
        {size && (
          <PlanCanvas scene={scene} symbols={symbols} transform={transform} />
        )}
        {onPinsPress &&
          symbols.map(
            ({ key, point, pinIds, accessibleName }) =>
              pinIds && (
                <button
                  key={key}
                  type="button"
                  aria-label={accessibleName}
                  className={styles.pinButton}
                  style={{
                    left: transform.applyX(point[0]),
                    top: transform.applyY(point[1]),
                  }}
                  onClick={() => onPinsPress(pinIds)}
                />
              ),
          )}
      </div>
      {isInteractive && (
        <div className={styles.zoomButtons}>
          <button
            type="button"
            aria-label="Zoom in"
            onClick={() => zoomBy(ZOOM_STEP)}
          >
            <svg aria-hidden viewBox="-8 -8 16 16">
              <path d="M-7 0H7M0-7V7" />
            </svg>
          </button>
          <button
            type="button"
            aria-label="Zoom out"
            onClick={() => zoomBy(1 / ZOOM_STEP)}
          >
            <svg aria-hidden viewBox="-8 -8 16 16">
              <path d="M-7 0H7" />
            </svg>
          </button>
        </div>
      )}
    </div>
  );
}
