import { select } from 'd3-selection';
import { zoom, zoomIdentity, type D3ZoomEvent } from 'd3-zoom';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  fitViewport,
  type MapFocus,
  type ViewSize,
} from '../core/plans/camera';
import type { GeoBounds } from '../core/plans/plan';
import { projectBounds } from '../core/plans/projection';

const MAX_POINTS_PER_METER = 4;

/** Pan and zoom for the element given `surfaceRef`. `transform` maps plan meters to its pixels. */
export function useZoom(
  bounds: GeoBounds,
  focus: MapFocus,
  isInteractive: boolean,
) {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const fittedFocusRef = useRef<MapFocus | null>(null);
  const hasUserMovedRef = useRef(false);
  const [size, setSize] = useState<ViewSize | null>(null);
  const [transform, setTransform] = useState(zoomIdentity);
  const [behavior] = useState(() =>
    zoom<HTMLDivElement, unknown>()
      .duration(0)
      .clickDistance(4)
      .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) => {
        hasUserMovedRef.current = true;
        setTransform(event.transform);
      }),
  );

  useEffect(() => {
    const surface = surfaceRef.current!;
    const observer = new ResizeObserver(() => {
      // A screen that another covers has no size.
      if (surface.clientWidth > 0 && surface.clientHeight > 0) {
        setSize({ width: surface.clientWidth, height: surface.clientHeight });
      }
    });
    observer.observe(surface);
    if (isInteractive) {
      select(surface).call(behavior);
    }
    return () => {
      observer.disconnect();
      select(surface).on('.zoom', null);
    };
  }, [behavior, isInteractive]);

  useLayoutEffect(() => {
    const keepsUserView =
      hasUserMovedRef.current && fittedFocusRef.current === focus;
    if (!size || keepsUserView) {
      return;
    }
    const { width, height } = projectBounds(bounds);
    const viewport = fitViewport(focus, size);
    const scale = size.width / viewport.width;
    const wholePlanScale = Math.min(size.width / width, size.height / height);
    behavior
      .scaleExtent([
        Math.min(scale, wholePlanScale),
        Math.max(scale, MAX_POINTS_PER_METER),
      ])
      .translateExtent([
        [-width / 2, -height / 2],
        [width * 1.5, height * 1.5],
      ]);
    select(surfaceRef.current!).call(
      behavior.transform,
      zoomIdentity.scale(scale).translate(-viewport.left, -viewport.top),
    );
    fittedFocusRef.current = focus;
    hasUserMovedRef.current = false;
  }, [behavior, bounds, focus, size]);

  return {
    surfaceRef,
    size,
    transform,
    zoomBy: (factor: number) =>
      select(surfaceRef.current!).call(behavior.scaleBy, factor),
    panBy: (x: number, y: number) =>
      select(surfaceRef.current!).call(
        behavior.translateBy,
        x / transform.k,
        y / transform.k,
      ),
  };
}
