import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Dish or restaurant';

describe('Home', () => {
  test("a terminal chip hides other terminals' restaurants", async () => {
    await renderApp();
    await screen.findByText('Runway Burger');

    await pressControl('radio', 'Terminal 5');

    expect(await screen.findByText('Red-Eye Noodles')).toBeOnTheScreen();
    expect(screen.queryByText('Runway Burger')).not.toBeOnTheScreen();
  });

  test('Open now hides closed restaurants', async () => {
    await renderApp({
      prepare({ controls }) {
        controls.data.now = Date.parse('2027-01-11T23:30:00-05:00');
      },
    });
    await screen.findByText('First Flight Diner');

    await pressControl('checkbox', 'Open now');

    expect(screen.getByText('Runway Burger')).toBeOnTheScreen();
    expect(screen.queryByText('First Flight Diner')).not.toBeOnTheScreen();
  });

  test('Clear filters recovers from the empty state', async () => {
    const { api } = await renderApp();
    jest
      .spyOn(api.restaurants, 'searchCatalog')
      .mockResolvedValue({ restaurantIds: [], dishes: [] });
    await pressControl('checkbox', 'Kosher');
    await screen.findByText('No restaurants match');

    await pressButton('Clear filters');

    expect(await screen.findByText('Runway Burger')).toBeOnTheScreen();
  });

  test('warns when a dietary filter cannot be applied', async () => {
    const { setOffline } = await renderApp();
    await screen.findByText('Runway Burger');
    await setOffline(true);

    await pressControl('checkbox', 'Vegan');

    expect(
      await screen.findByText(/couldn't apply your dietary filters/),
    ).toBeOnTheScreen();
  });

  test('Try again loads the list after a failure', async () => {
    const { controls } = await renderApp({
      prepare: context => context.controls.setFaults({ fail: true }),
    });
    await screen.findByText('No connection');
    controls.setFaults({ fail: false });

    await pressButton('Try again');

    expect(await screen.findByText('Runway Burger')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  test('a dish result opens its sheet', async () => {
    await renderApp({ path: 'search' });
    await enterText(SEARCH_LABEL, 'tonkotsu');

    await pressButton(/Tonkotsu Ramen/);

    expect(await screen.findByText('Add to cart')).toBeOnTheScreen();
  });

  test('finds cached restaurants offline', async () => {
    const { setOffline } = await renderApp({ path: 'search' });
    await screen.findByText('What are you hungry for?');
    await setOffline(true);

    await enterText(SEARCH_LABEL, 'NÓODLES');

    expect(await screen.findByText('Red-Eye Noodles')).toBeOnTheScreen();
  });
});
