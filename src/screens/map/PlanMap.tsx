import { useIsFocused } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { calculateBox } from '../../../core/plans/geometry';
import {
  isWithinBounds,
  projectCoordinates,
} from '../../../core/plans/projection';
import type { Route } from '../../../core/wayfinding/route';
import { showFlash } from '../../components/FlashMessageHost';
import IconButton from '../../components/IconButton';
import SheetPreloader from '../../components/SheetPreloader';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';
import type { AirportPlan } from '../../wayfinding/useAirportPlan';
import {
  useFlightDestination,
  useFlightWalk,
} from '../../wayfinding/useFlight';
import { useLocation } from '../../wayfinding/useLocation';
import LevelCaption from './LevelCaption';
import LevelSwitcher from './LevelSwitcher';
import MapFooter from './MapFooter';
import {
  createPointsView,
  createRouteView,
  createTerminalView,
} from './mapViews';
import PinSheet from './PinSheet';
import { usePins } from './usePins';

/** Merged pins that span more than this separate when zoomed; closer ones share a sheet. */
const MIN_ZOOMABLE_SPAN_METERS = 70;

interface PlanMapProps {
  airportId: string;
  airportPlan: AirportPlan;
  restaurants: Restaurant[];
  /** The terminal to focus on; null for the whole airport. */
  terminal: string | null;
  initialRestaurant?: Restaurant;
}

export default function PlanMap({
  airportId,
  airportPlan: { plan, overlays },
  restaurants,
  terminal,
  initialRestaurant,
}: PlanMapProps) {
  const { IndoorMap } = useServices();
  const location = useLocation({ isWatching: useIsFocused() });
  const [selectedId, setSelectedId] = useState(initialRestaurant?.id);
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const selectedRestaurant = restaurants.find(({ id }) => id === selectedId);
  const pins = usePins(plan, restaurants, selectedId);
  const selectedPin = pins.find(pin => pin.isSelected);
  const destination = useFlightDestination(airportId)?.destination;
  const route = useFlightWalk(selectedRestaurant)?.walk.route;

  const [view, setView] = useState(() => {
    if (route) {
      return createRouteView(route);
    }
    return selectedPin
      ? createPointsView(selectedPin.level, [selectedPin.point])
      : createTerminalView(
          plan,
          terminal ?? destination?.terminal ?? null,
          pins,
        );
  });
  const [focusedTerminal, setFocusedTerminal] = useState(terminal);
  if (focusedTerminal !== terminal) {
    setFocusedTerminal(terminal);
    setView(createTerminalView(plan, terminal, pins));
  }

  const { level } = view;
  const flightGate = destination?.gate;
  const scene = useMemo(
    () => ({ plan, level, pins, flightGate, route }),
    [plan, level, pins, flightGate, route],
  );

  const handlePinsPress = useCallback(
    (pinIds: string[]) => {
      const points = pins
        .filter(pin => pinIds.includes(pin.id))
        .map(pin => pin.point);
      const { width, height } = calculateBox(points);
      if (Math.max(width, height) > MIN_ZOOMABLE_SPAN_METERS) {
        setView(createPointsView(level, points));
      } else {
        setSheetIds(pinIds);
        // A new selection lays out the map's labels again, which would delay the sheet.
        startTransition(() =>
          setSelectedId(pinIds.length === 1 ? pinIds[0] : undefined),
        );
      }
    },
    [pins, level],
  );

  async function showUserPosition() {
    const position = await location.requestPosition();
    if (position && isWithinBounds(plan.bounds, position)) {
      const { focus } = createPointsView(level, [
        projectCoordinates(plan.bounds, position),
      ]);
      setView(current => ({ ...current, focus }));
    } else if (position) {
      showFlash("You aren't at this airport yet.", 'info');
    }
  }

  function showRoute(restaurantId: string, nextRoute: Route) {
    setSheetIds([]);
    setSelectedId(restaurantId);
    setView(createRouteView(nextRoute));
  }

  return (
    <>
      <View style={styles.map}>
        <IndoorMap
          label="Airport map"
          scene={scene}
          overlays={overlays}
          focus={view.focus}
          userPoint={
            location.position &&
            projectCoordinates(plan.bounds, location.position)
          }
          onPinsPress={handlePinsPress}
        />
        <LevelCaption scene={scene} />
        <View style={styles.controls}>
          <LevelSwitcher
            scene={scene}
            onChange={nextLevel => setView({ ...view, level: nextLevel })}
          />
          {location.permission !== 'denied' && (
            <IconButton
              icon="locate"
              label="Show my position"
              variant="raised"
              color="infoText"
              disabled={location.isLocating}
              onPress={showUserPosition}
              style={styles.locateButton}
            />
          )}
        </View>
      </View>
      <MapFooter plan={plan} restaurant={selectedRestaurant} />
      <SheetPreloader />
      <PinSheet
        restaurants={restaurants.filter(({ id }) => sheetIds.includes(id))}
        destination={destination}
        onShowRoute={showRoute}
        onClose={() => setSheetIds([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  locateButton: { marginTop: 'auto' },
});
