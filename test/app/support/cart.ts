import { buildOrderLine } from '../../../core/orderLines';
import { getSampleItem, getSampleMenu } from '../../../dev/sampleData';
import { setCartLines } from '../../../src/store/cartStore';

/** Puts one of each sample item in the cart. The items must have no required options. */
export function fillCart(
  restaurantName = 'Runway Burger',
  itemNames = ['Classic Burger'],
) {
  const menu = getSampleMenu(restaurantName);
  setCartLines(
    menu.restaurant,
    itemNames.map((name, index) => ({
      ...buildOrderLine(getSampleItem(menu, name), {
        optionIds: [],
        quantity: 1,
      }).value,
      id: String(index),
    })),
  );
}
