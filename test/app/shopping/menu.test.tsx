import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getSampleMenu } from '../../../dev/sampleData';
import { useCartStore } from '../../../src/store/cartStore';
import { fillCart } from '../support/cart';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { getFakeMenu, updateClassicBurger } from '../support/menuData';
import { getCurrentRouteName, renderApp } from '../support/renderApp';

const { restaurant } = getSampleMenu('Runway Burger');
const MENU_PATH = `menu/${restaurant.id}`;

function buildToppingsGroup(rule) {
  const options = ['Bacon', 'Egg', 'Onion'].map(name => ({
    id: name,
    name,
    priceCents: 150,
    soldOut: false,
  }));
  return {
    id: 'toppings',
    name: 'Toppings',
    required: false,
    options,
    ...rule,
  };
}

async function openBurgerSheet(changes = {}) {
  await renderApp({
    path: MENU_PATH,
    prepare: ({ controls }) => updateClassicBurger(controls, changes),
  });
  fireEvent.press(await screen.findByText('Classic Burger'));
  await screen.findByLabelText('Close');
}

function getAddButton() {
  return screen.getByRole('button', { name: /Add to cart/ });
}

describe('Menu', () => {
  test('the add button adds an item without options in one tap', async () => {
    await renderApp({ path: MENU_PATH });

    await pressButton('Add Classic Burger');

    expect(await screen.findByText('1 item · $12.00')).toBeOnTheScreen();
  });

  test('declining the replace prompt keeps the cart', async () => {
    await renderApp({
      path: MENU_PATH,
      prepare: () => fillCart('Red-Eye Noodles', ['Pork Dumplings']),
    });
    await pressButton('Add Classic Burger');

    await pressButton('Keep my cart');

    expect(
      await screen.findByLabelText(/1 item from Red-Eye Noodles/),
    ).toBeOnTheScreen();
  });

  test('Share sends the menu link', async () => {
    const { services } = await renderApp({ path: MENU_PATH });

    await pressButton('Share menu');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Runway Burger at JFK',
      url: `${services.appUrl}/${MENU_PATH}`,
    });
  });

  test('renders only the first rows of 600 items', async () => {
    await renderApp({
      path: MENU_PATH,
      prepare({ controls }) {
        const menu = getFakeMenu(controls);
        menu.items = Array.from({ length: 600 }, (_, index) => ({
          ...menu.items[0],
          id: `item-${index}`,
          name: `Dish ${index}`,
        }));
      },
    });

    expect((await screen.findAllByText(/^Dish \d+$/)).length).toBeLessThan(60);
  });
});

describe('Item sheet', () => {
  test('adds the options, quantity and note', async () => {
    await openBurgerSheet({
      modifierGroups: [buildToppingsGroup({ min: 0, max: 2 })],
    });
    await pressControl('checkbox', /Bacon/);
    await pressButton('Increase quantity of Classic Burger');
    await enterText('Item note', ' Well done ');

    await pressButton(/Add to cart/);

    expect(await screen.findByText('2 items · $27.00')).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toMatchObject([
      { optionIds: ['Bacon'], note: 'Well done' },
    ]);
  });

  test('a double tap adds the item once', async () => {
    await openBurgerSheet();
    const button = getAddButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('1 item · $12.00')).toBeOnTheScreen();
  });

  test("an optional group's minimum applies once an option is chosen", async () => {
    await openBurgerSheet({
      modifierGroups: [buildToppingsGroup({ min: 2, max: 3 })],
    });
    expect(getAddButton()).toBeEnabled();

    await pressControl('checkbox', /Bacon/);

    expect(getAddButton()).toBeDisabled();
  });

  test("a group's maximum disables its other options", async () => {
    await openBurgerSheet({
      modifierGroups: [buildToppingsGroup({ min: 0, max: 2 })],
    });

    await pressControl('checkbox', /Bacon/);
    await pressControl('checkbox', /Egg/);

    expect(screen.getByRole('checkbox', { name: /Onion/ })).toBeDisabled();
  });

  test('the quantity stops at 20', async () => {
    await openBurgerSheet();
    const increaseButton = screen.getByLabelText(
      'Increase quantity of Classic Burger',
    );

    for (let pressCount = 0; pressCount < 25; pressCount++) {
      fireEvent.press(increaseButton);
    }

    expect(screen.getByLabelText('Quantity 20')).toBeOnTheScreen();
  });

  test('a sold-out item cannot be added', async () => {
    await openBurgerSheet({ soldOut: true });

    expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  });

  test.each([
    [null, /Not stated/],
    [[], /lists none/],
    [['milk', 'tree_nuts'], /Contains milk, tree nuts/],
  ])('describes allergens %j', async (allergens, expectedText) => {
    await openBurgerSheet({ allergens });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the sheet and stays on the menu', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openBurgerSheet();
      const [, handleBackPress] = addListener.mock.lastCall;

      act(() => expect(handleBackPress()).toBe(true));

      expect(await screen.findByLabelText('Share menu')).toBeOnTheScreen();
      expect(getCurrentRouteName()).toBe('Menu');
    });
  }
});
