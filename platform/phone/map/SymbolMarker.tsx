import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import {
  createCenteredBox,
  getBoxCenter,
  mergeBoxes,
} from '../../../core/plans/geometry';
import { PIN_TARGET_SIZE } from '../../../core/plans/placePins';
import type { GeoBounds } from '../../../core/plans/plan';
import type { MapSymbol } from '../../../core/plans/symbolPlacer';
import { fonts } from '../../../src/theme';
import { convertToLatLng } from './mapRegion';

/** The map copies a marker's view to a bitmap on every frame while it tracks changes. */
const VIEW_TRACKING_DURATION_MS = 500;

interface SymbolMarkerProps {
  symbol: MapSymbol;
  bounds: GeoBounds;
  zIndex: number;
  onPinsPress?(pinIds: string[]): void;
}

function SymbolMarker({
  symbol,
  bounds,
  zIndex,
  onPinsPress,
}: SymbolMarkerProps) {
  const { box, markup, point, pinIds, accessibleName } = symbol;
  const [drawnMarkup, setDrawnMarkup] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnMarkup(markup),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setDrawnMarkup(null);
    };
  }, [markup]);

  // A marker's anchor must lie inside its view, so the view includes the origin.
  const { left, top, width, height } = mergeBoxes([
    box,
    createCenteredBox([0, 0], 0),
    createCenteredBox(getBoxCenter(box), pinIds ? PIN_TARGET_SIZE : 0),
  ]);

  return (
    <Marker
      coordinate={convertToLatLng(bounds, point)}
      anchor={{ x: -left / width, y: -top / height }}
      zIndex={zIndex}
      tracksViewChanges={drawnMarkup !== markup}
      tappable={pinIds !== undefined}
      accessibilityLabel={accessibleName}
      onPress={pinIds && (() => onPinsPress?.(pinIds))}
    >
      <View collapsable={false} style={{ width, height }}>
        <SvgXml
          xml={`<svg width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}"><g font-family="${fonts.semiBold}">${markup}</g></svg>`}
        />
      </View>
    </Marker>
  );
}

export default memo(SymbolMarker);
