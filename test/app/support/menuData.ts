import { getSampleItem, getSampleMenu } from '../../../dev/sampleData';

/** The fake API's own copy of a sample menu, which a test may change. */
export function getFakeMenu(controls, restaurantName = 'Runway Burger') {
  const { id } = getSampleMenu(restaurantName).restaurant;
  return controls.data.menus.find(menu => menu.restaurant.id === id);
}

export function updateClassicBurger(controls, changes) {
  Object.assign(
    getSampleItem(getFakeMenu(controls), 'Classic Burger'),
    changes,
  );
}
