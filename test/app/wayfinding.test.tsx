import { screen } from '@testing-library/react-native';
import { getSampleMenu } from '../../dev/sampleData';
import { setFlight } from '../../src/store/flightStore';
import { fillCart } from './support/cart';
import { enterText, pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

const { id: burgerId, airportId } = getSampleMenu('Runway Burger').restaurant;

/** The fake API's clock reads noon. */
function saveFlight(boardingTime, gate = 'B31') {
  setFlight(airportId, {
    gate,
    terminal: 'Terminal 4',
    boardingAt: Date.parse(`2027-01-11T${boardingTime}-05:00`),
  });
}

test('a typed flight appears on Home', async () => {
  await renderApp();
  await pressButton(/^Will I make my flight/);
  await enterText('Gate', 'b 31');
  await enterText('Boarding time', '120p');
  await screen.findByRole('radio', { name: 'Terminal 4', checked: true });
  await pressButton('Save flight');

  expect(
    await screen.findByRole('button', { name: /Gate B31 · Terminal 4/ }),
  ).toHaveTextContent(/Boards 1:20 PM EST/);
});

test('a departed flight is forgotten', async () => {
  await renderApp({ prepare: () => saveFlight('11:00') });

  expect(await screen.findByText('Will I make my flight?')).toBeOnTheScreen();
});

test('with a flight, Home puts the counter nearest the gate first', async () => {
  await renderApp({ prepare: () => saveFlight('13:20', 'B39') });
  await screen.findByText('Comfortable · 1 min to gate B39');

  const [firstCard] = screen
    .getAllByRole('button', { name: /min prep/ })
    .sort((a, b) => getRowIndex(a) - getRowIndex(b));
  expect(firstCard).toHaveTextContent(/Tailwind Pizza/);
});

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

test('the slot picker marks the first slot that leaves no time for the walk', async () => {
  await renderApp({
    path: `pickup-time/${burgerId}`,
    prepare: () => saveFlight('13:02'),
  });

  expect(
    await screen.findByRole('radio', {
      name: '1:00 PM EST, too late for your flight',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '12:45 PM EST' })).toBeOnTheScreen();
});

test('the cart warns a guest that the food would be too late', async () => {
  await renderApp({
    path: 'cart',
    prepare() {
      fillCart();
      saveFlight('12:10');
    },
  });

  expect(await screen.findByText('Too late for your flight')).toBeOnTheScreen();
});

test('opening the map does not ask for location', async () => {
  const { services } = await renderApp({ path: 'map' });
  await screen.findByLabelText('Airport map');

  expect(services.location.requestPosition).not.toHaveBeenCalled();
  expect(services.location.watchPosition).not.toHaveBeenCalled();
});

test('a plan whose overlays cannot be stored falls back to the diagram list', async () => {
  await renderApp({
    path: 'map',
    prepare: ({ services }) =>
      services.prepareIndoorMap.mockRejectedValue(new Error('Offline')),
  });

  expect(await screen.findByText(/floor plan didn't load/)).toBeOnTheScreen();
  expect(await screen.findAllByText('After security')).toHaveLength(4);
});
