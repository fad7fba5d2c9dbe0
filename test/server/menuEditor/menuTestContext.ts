import { createManagedRestaurant } from '../../support/menuFixtures';
import { startTestServer } from '../../support/testServer';

/** Holds the file's server once setUpMenuTests has started it. */
export let server;
/** Each test gets a new restaurant, with an empty menu and a manager. */
export let restaurant;

export function setUpMenuTests() {
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    restaurant = await createManagedRestaurant(server);
  });
  afterAll(() => server.stop());
}
