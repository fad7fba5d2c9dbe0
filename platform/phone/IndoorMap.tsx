import { useEffect, useMemo, useRef, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import MapView, {
  Overlay,
  Polyline,
  PROVIDER_GOOGLE,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  fitViewport,
  getLayoutScale,
  selectVisibleSymbols,
  type ViewSize,
} from '../../core/plans/camera';
import { createCenteredBox, getBoxCenter } from '../../core/plans/geometry';
import { addUserSymbol, layoutSymbols } from '../../core/plans/layoutSymbols';
import { listRouteLines, ROUTE_STROKES } from '../../core/plans/mapScene';
import { planColors } from '../../core/plans/planColors';
import type {
  IndoorMapProps,
  PrepareIndoorMap,
} from '../../src/services/indoorMap';
import { ANIMATION_DURATION_MS } from '../../src/theme';
import {
  convertToLatLng,
  convertToRegion,
  convertToViewport,
} from './map/mapRegion';
import { getOverlayImage, storeOverlays } from './map/overlayImages';
import SymbolMarker from './map/SymbolMarker';

/** Markers are updated when a gesture ends, so they are kept for an area larger than the view. */
const MARKER_AREA_FACTOR = 1.6;

/** Google's map is only the plan's surroundings: it has the plan's colors and no labels. */
const BASE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { elementType: 'geometry', stylers: [{ color: planColors.ground }] },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: planColors.road }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: planColors.footprint }],
  },
];

export const prepareIndoorMap: PrepareIndoorMap = storeOverlays;

export default function IndoorMap({
  label,
  scene,
  overlays,
  focus,
  userPoint,
  onPinsPress,
}: IndoorMapProps) {
  const { bounds } = scene.plan;
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setSize] = useState<ViewSize>(
    useWindowDimensions(),
  );
  const [isMapReady, setIsMapReady] = useState(false);
  const [region, setRegion] = useState<Region | null>(null);

  const focusRegion = useMemo(
    () => convertToRegion(bounds, fitViewport(focus, { width, height })),
    [bounds, focus, width, height],
  );
  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion(
        focusRegion,
        isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      );
    }
  }, [focusRegion, isMapReady, isMotionReduced]);

  const viewport = convertToViewport(bounds, region ?? focusRegion);
  const scale = width / viewport.width;
  const layoutScale = getLayoutScale(scale);
  const allSymbols = useMemo(
    () => layoutSymbols(scene, layoutScale),
    [scene, layoutScale],
  );
  const symbols = selectVisibleSymbols(
    addUserSymbol(allSymbols, userPoint),
    createCenteredBox(
      getBoxCenter(viewport),
      viewport.width * MARKER_AREA_FACTOR,
      viewport.height * MARKER_AREA_FACTOR,
    ),
    scale,
  );
  const overlayImage = getOverlayImage(overlays, scene.level);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      pointerEvents={onPinsPress ? 'auto' : 'none'}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={label}
        initialRegion={focusRegion}
        customMapStyle={BASE_MAP_STYLE}
        showsIndoors={false}
        showsBuildings={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        // A map that has not been laid out reports an empty region.
        onRegionChangeComplete={next =>
          setRegion(next.longitudeDelta > 0 ? next : null)
        }
        style={StyleSheet.absoluteFill}
      >
        {overlayImage !== undefined && (
          <Overlay
            key={scene.level}
            image={overlayImage}
            bounds={[
              [bounds.north, bounds.east],
              [bounds.south, bounds.west],
            ]}
          />
        )}
        {listRouteLines(scene).flatMap((points, lineIndex) =>
          ROUTE_STROKES.map((stroke, strokeIndex) => (
            <Polyline
              key={`${lineIndex}:${strokeIndex}`}
              coordinates={points.map(point => convertToLatLng(bounds, point))}
              strokeColor={stroke.color}
              strokeWidth={stroke.width}
              zIndex={strokeIndex + 1}
            />
          )),
        )}
        {symbols.map((symbol, index) => (
          <SymbolMarker
            key={symbol.key}
            symbol={symbol}
            bounds={bounds}
            zIndex={index}
            onPinsPress={onPinsPress}
          />
        ))}
      </MapView>
    </View>
  );
}
