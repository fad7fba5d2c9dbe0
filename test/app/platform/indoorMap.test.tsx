import { fireEvent, render, screen } from '@testing-library/react-native';
import jfkPlan from '../../../assets/plans/generated/JFK.json';
import { loadBundledPlan } from '../../../core/plans/bundledPlans';
import { calculateTerminalBox } from '../../../core/plans/camera';
import { locateCounter } from '../../../core/wayfinding/walkToGate';
import { getSampleMenu } from '../../../dev/sampleData';
import IndoorMap, { prepareIndoorMap } from '../../../platform/phone/IndoorMap';
import { getOverlayImage } from '../../../platform/phone/map/overlayImages';
import { fetchResponse, files } from '../support/fileSystemMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemMock').fileSystemMock,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Overlay: 'Overlay',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

describe('the map view', () => {
  const { restaurant } = getSampleMenu('Runway Burger');
  const onPinsPress = jest.fn();

  beforeEach(() => {
    const pin = {
      ...locateCounter(jfkPlan, restaurant),
      id: 'counter',
      name: 'Fish & Chips',
      isOpen: true,
      isSelected: false,
    };
    render(
      <IndoorMap
        label="Map"
        scene={{ plan: jfkPlan, level: 2, pins: [pin] }}
        overlays={{ kind: 'bundled', airportCode: 'JFK' }}
        focus={{ box: calculateTerminalBox(jfkPlan, 'Terminal 4') }}
        onPinsPress={onPinsPress}
      />,
    );
  });

  test("stretches the overlay from the plan's northeast to its southwest corner", () => {
    const { north, east, south, west } = jfkPlan.bounds;
    expect(screen.UNSAFE_getByType('Overlay').props.bounds).toEqual([
      [north, east],
      [south, west],
    ]);
  });

  test("puts a pin at its restaurant's coordinates", () => {
    expect(screen.getByLabelText('Fish & Chips').props.coordinate).toEqual({
      latitude: expect.closeTo(restaurant.lat, 8),
      longitude: expect.closeTo(restaurant.lng, 8),
    });
  });

  test('anchors every marker inside its view', () => {
    const fractions = screen
      .UNSAFE_getAllByType('Marker')
      .flatMap(marker => Object.values(marker.props.anchor));
    expect(Math.min(...fractions)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...fractions)).toBeLessThanOrEqual(1);
  });

  test('draws an ampersand in a name as itself', () => {
    expect(
      screen.UNSAFE_getAllByProps({ content: 'Fish & Chips' }),
    ).not.toHaveLength(0);
  });

  test('reports a pressed pin', () => {
    fireEvent.press(screen.getByLabelText('Fish & Chips'));
    expect(onPinsPress).toHaveBeenCalledWith(['counter']);
  });
});

test.each(['JFK', 'LAX', 'ORD'])(
  'every level of %s has a bundled overlay',
  async airportCode => {
    const { levels } = await loadBundledPlan(airportCode);
    expect(
      levels.map(({ level }) =>
        getOverlayImage({ kind: 'bundled', airportCode }, level),
      ),
    ).not.toContain(undefined);
  },
);

describe("an uploaded plan's overlays", () => {
  const buildOverlays = version => ({
    kind: 'uploaded',
    airportId: 'airport',
    version,
    downloads: [{ level: 1, url: 'https://preboard.test/overlay.png' }],
  });
  const listFileUris = () =>
    [...files.keys()].map(path => ({ uri: `file://${path}` }));

  beforeEach(async () => {
    files.clear();
    fetchResponse
      .mockReset()
      .mockReturnValue({ statusCode: 200, body: '\x89PNG' });
    await prepareIndoorMap(buildOverlays(1));
  });

  test('are downloaded once', async () => {
    await prepareIndoorMap(buildOverlays(1));
    expect(fetchResponse).toHaveBeenCalledTimes(1);
  });

  test('replace those of an earlier version', async () => {
    await prepareIndoorMap(buildOverlays(2));
    expect(listFileUris()).toEqual([getOverlayImage(buildOverlays(2), 1)]);
  });

  test('are not replaced by a Wi-Fi login page', async () => {
    fetchResponse.mockReturnValue({ statusCode: 200, body: '<html>' });
    await expect(prepareIndoorMap(buildOverlays(2))).rejects.toThrow(
      'without the signature',
    );
    expect(listFileUris()).toEqual([getOverlayImage(buildOverlays(1), 1)]);
  });
});
