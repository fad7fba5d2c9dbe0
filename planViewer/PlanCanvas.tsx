import { memo, useMemo } from 'react';
import type { ZoomTransform } from 'd3-zoom';
import {
  listRouteLines,
  ROUTE_STROKES,
  type MapScene,
} from '../core/plans/mapScene';
import { formatPath, renderLevel } from '../core/plans/renderLevel';
import type { MapSymbol } from '../core/plans/symbolPlacer';
import styles from './PlanViewer.module.css';

interface PlanCanvasProps {
  scene: MapScene;
  symbols: MapSymbol[];
  transform: ZoomTransform;
}

// core's renderer writes the markup and escapes every name in it.
const Markup = memo(({ markup }: { markup: string }) => (
  <g aria-hidden dangerouslySetInnerHTML={{ __html: markup }} />
));

export default function PlanCanvas({
  scene,
  symbols,
  transform,
}: PlanCanvasProps) {
  const { plan, level } = scene;
  const levelMarkup = useMemo(() => renderLevel(plan, level), [plan, level]);
  const routePath = formatPath(listRouteLines(scene));

  return (
    <svg role="presentation" className={styles.canvas}>
      <g transform={transform.toString()}>
        <Markup markup={levelMarkup} />
        {routePath && (
          <g
            role="img"
            aria-label="Route to your gate"
            className={styles.route}
          >
            {ROUTE_STROKES.map(({ color, width }) => (
              <path
                key={color}
                d={routePath}
                stroke={color}
                strokeWidth={width / transform.k}
              />
            ))}
          </g>
        )}
      </g>
      {symbols.map(({ key, point, markup, accessibleName, pinIds }) => {
        const imageName = pinIds ? undefined : accessibleName;
        return (
          <g
            key={key}
            role={imageName && 'img'}
            aria-label={imageName}
            transform={`translate(${transform.apply(point)})`}
          >
            <Markup markup={markup} />
          </g>
        );
      })}
    </svg>
  );
}
