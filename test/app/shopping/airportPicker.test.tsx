import { screen, waitFor } from '@testing-library/react-native';
import { sampleAirports } from '../../../dev/sampleData';
import List from '../../../src/components/List';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SEATTLE = sampleAirports.find(({ code }) => code === 'SEA');

// FlashList recycles rows, so their order in the tree is not their order on screen.
function listAirportCodes() {
  return screen.UNSAFE_getByType(List).props.data.map(({ code }) => code);
}

test.each([
  ['a lower-case code', ' jfk ', 'JFK'],
  ['a city', 'seattle', 'SEA'],
  ['a name typed without its apostrophe', 'ohare', 'ORD'],
])(
  'search finds an airport by %s',
  async (_description, query, expectedCode) => {
    await renderApp({ airportCode: null });

    await enterText('Name, city or code', query);

    await waitFor(() => expect(listAirportCodes()).toEqual([expectedCode]));
  },
);

test('Near me puts the nearest airport first', async () => {
  const { services } = await renderApp({ airportCode: null });
  services.location.requestPosition.mockResolvedValue({
    status: 'found',
    position: { lat: 47.6, lng: -122.3 },
  });

  await pressControl('checkbox', 'Near me');

  await waitFor(() => expect(listAirportCodes()[0]).toBe('SEA'));
});

test('Near me is hidden once location is denied', async () => {
  await renderApp({ airportCode: null });

  await pressControl('checkbox', 'Near me');

  await waitFor(() => expect(screen.queryAllByRole('checkbox').length).toBe(0));
});

test("a new device opens the user's default airport", async () => {
  await renderApp({
    airportCode: null,
    isSignedIn: true,
    prepare({ controls }) {
      controls.data.user.defaultAirportId = SEATTLE.id;
    },
  });

  expect(await screen.findByText('SEA · Seattle')).toBeOnTheScreen();
});

test('choosing a default airport saves it to the account', async () => {
  const { controls } = await renderApp({
    path: 'airport?setsDefault=true',
    isSignedIn: true,
  });

  await pressButton(/^SEA,/);

  await screen.findByText('SEA · Seattle');
  expect(controls.data.user.defaultAirportId).toBe(SEATTLE.id);
});

test('a link to an unsupported airport says so', async () => {
  await renderApp({ path: 'airport/ZZZ' });

  expect(
    await screen.findByText(/isn't at the airport in that link/),
  ).toBeOnTheScreen();
});
