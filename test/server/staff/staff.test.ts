import { grantOperatorRole } from '../../../server/staff/staffMembers';
import {
  createSignedInStaff,
  createSignedInUser,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import { placeOrder, setOrderStatus } from '../../support/orders';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server, restaurant, staffPath, operator, manager;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.db.deleteFrom('staffMembers').execute();
  restaurant = await insertRestaurant(server);
  staffPath = `/partner/restaurants/${restaurant.id}/staff`;
  operator = await createSignedInStaff(server, 'operator');
  manager = await createSignedInStaff(server, 'manager', restaurant.id);
});

async function getMemberPath(listPath, client) {
  const members = (await operator.get(listPath)).body;
  return `${listPath}/${
    members.find(({ email }) => email === client.user.email).id
  }`;
}

async function getAccess(client) {
  return (await client.get('/partner/access')).body;
}

describe('invitations', () => {
  test('an invited address gets the role, however it was typed', async () => {
    await manager.post(staffPath, {
      email: ' Cook@Preboard.test ',
      role: 'crew',
    });

    expect(
      await getAccess(await createSignedInUser(server, 'cook@preboard.test')),
    ).toEqual({
      isOperator: false,
      memberships: [{ restaurantId: restaurant.id, role: 'crew' }],
    });
  });

  test('the e-mail names the restaurant and links to the console', async () => {
    await manager.post(staffPath, {
      email: 'mail@preboard.test',
      role: 'crew',
    });

    const mail = await waitUntil(
      () => server.inbox.listMessages('mail@preboard.test')[0],
    );
    expect(mail.text).toContain('crew access to Test Kitchen at JFK');
    expect(mail.text).toContain(server.context.settings.consoleUrl);
  });

  test("inviting a traveler's address reveals nothing of their profile", async () => {
    const traveler = await createSignedInUser(server);
    const invitation = { email: traveler.user.email, role: 'crew' };
    await manager.post(staffPath, invitation);

    expect((await manager.get(staffPath)).body).toContainEqual({
      id: expect.any(String),
      ...invitation,
    });
  });

  test('inviting a member again changes their role', async () => {
    await operator.post(staffPath, { email: manager.user.email, role: 'crew' });

    expect((await operator.get(staffPath)).body).toMatchObject([
      { role: 'crew' },
    ]);
  });

  test.each([
    ['manager', 403],
    ['operator', 400],
  ])('a manager cannot grant the %s role', async (role, expectedStatus) => {
    const response = await manager.post(staffPath, {
      email: 'friend@preboard.test',
      role,
    });

    expect(response.status).toBe(expectedStatus);
  });

  test('a manager cannot demote another manager', async () => {
    const otherManager = await createSignedInStaff(
      server,
      'manager',
      restaurant.id,
    );

    const response = await manager.post(staffPath, {
      email: otherManager.user.email,
      role: 'crew',
    });

    expect(response.status).toBe(403);
  });
});

describe('removal', () => {
  test('a manager removes their own crew', async () => {
    const crew = await createSignedInStaff(server, 'crew', restaurant.id);

    await manager.delete(await getMemberPath(staffPath, crew));

    expect((await getAccess(crew)).memberships).toEqual([]);
  });

  test('a manager cannot remove a manager', async () => {
    const otherManager = await createSignedInStaff(
      server,
      'manager',
      restaurant.id,
    );

    expect(
      (await manager.delete(await getMemberPath(staffPath, otherManager)))
        .status,
    ).toBe(403);
  });

  test("another restaurant's crew is not found through the manager's own restaurant", async () => {
    const otherRestaurant = await insertRestaurant(server);
    const crew = await createSignedInStaff(server, 'crew', otherRestaurant.id);
    const memberPath = await getMemberPath(
      `/partner/restaurants/${otherRestaurant.id}/staff`,
      crew,
    );

    const response = await manager.delete(
      memberPath.replace(otherRestaurant.id, restaurant.id),
    );

    expect(response.status).toBe(404);
  });
});

describe('operators', () => {
  test('granting the role twice makes one operator', async () => {
    await grantOperatorRole(server.db, manager.user.email);
    await grantOperatorRole(server.db, manager.user.email);

    expect((await manager.get('/operator/staff')).body).toHaveLength(2);
  });

  test('the last operator cannot be removed', async () => {
    const response = await operator.delete(
      await getMemberPath('/operator/staff', operator),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'last_operator' },
    });
  });

  test('two operators who remove each other at once leave one', async () => {
    await operator.post('/operator/staff', {
      email: manager.user.email,
      role: 'operator',
    });
    const operatorPath = await getMemberPath('/operator/staff', operator);
    const managerPath = await getMemberPath('/operator/staff', manager);

    await Promise.all([
      operator.delete(managerPath),
      manager.delete(operatorPath),
    ]);

    const accesses = await Promise.all([operator, manager].map(getAccess));
    expect(accesses.filter(access => access.isOperator)).toHaveLength(1);
  });
});

describe('restaurant search', () => {
  async function searchRestaurants(client, params = {}) {
    return (
      await client.get(`/partner/restaurants?${new URLSearchParams(params)}`)
    ).body;
  }

  test('staff find only their own restaurants', async () => {
    await insertRestaurant(server);

    expect((await searchRestaurants(manager)).restaurants).toMatchObject([
      { id: restaurant.id, hasHours: true, hasMenu: false },
    ]);
  });

  test('a traveler finds none', async () => {
    expect(
      (await searchRestaurants(await createSignedInUser(server))).restaurants,
    ).toEqual([]);
  });

  test('case, accents, punctuation and word order are ignored', async () => {
    const cafe = await insertRestaurant(server, { name: "Zoë's Café" });

    const { restaurants } = await searchRestaurants(operator, {
      query: 'jfk (CAFE* zoes%',
    });

    expect(restaurants).toMatchObject([{ id: cafe.id }]);
  });

  test('case is ignored in a Cyrillic name', async () => {
    const { id } = await insertRestaurant(server, { name: 'Блины' });

    const { restaurants } = await searchRestaurants(operator, {
      query: 'блины',
    });

    expect(restaurants).toMatchObject([{ id }]);
  });

  test.each(['burger', 'grill', 'annex', 'york'])(
    '"%s" is found inside a name, cuisine, terminal or city',
    async word => {
      const { id } = await insertRestaurant(server, {
        name: 'Smashburger',
        cuisine: 'Chargrilled',
        terminal: 'Annex',
      });

      const { restaurants } = await searchRestaurants(operator, {
        query: `smash ${word}`,
      });

      expect(restaurants).toContainEqual(expect.objectContaining({ id }));
    },
  );

  test('pages of equal names hold each restaurant once', async () => {
    await Promise.all(
      Array.from({ length: 51 }, () =>
        insertRestaurant(server, { name: 'Chain' }),
      ),
    );

    const firstPage = await searchRestaurants(operator, { query: 'chain' });
    const lastPage = await searchRestaurants(operator, {
      query: 'chain',
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.restaurants).toHaveLength(50);
    expect(lastPage).toMatchObject({
      restaurants: [{ name: 'Chain' }],
      nextCursor: null,
    });
    expect(firstPage.restaurants).not.toContainEqual(lastPage.restaurants[0]);
  });
});

describe('audit record', () => {
  async function listAuditEvents(includeOrders = true) {
    return (
      await operator.get(
        `/operator/audit?restaurantId=${restaurant.id}&includeOrders=${includeOrders}`,
      )
    ).body.events;
  }

  test('it says who invited and removed whom, newest first', async () => {
    const { body: member } = await manager.post(staffPath, {
      email: 'audit@preboard.test',
      role: 'crew',
    });
    await operator.delete(`${staffPath}/${member.id}`);

    expect(await listAuditEvents()).toMatchObject([
      {
        actorEmail: operator.user.email,
        subjectEmail: member.email,
        summary: 'Removed as crew',
      },
      {
        actorEmail: manager.user.email,
        subjectEmail: member.email,
        summary: 'Invited as crew',
      },
    ]);
  });

  test('it can leave out the steps of orders', async () => {
    const order = await placeOrder(
      operator,
      await insertMenuItem(server, restaurant.id),
    );
    await setOrderStatus(manager, order, 'accepted');

    expect(await listAuditEvents(true)).toMatchObject([
      { action: 'order.status' },
    ]);
    expect(await listAuditEvents(false)).toEqual([]);
  });

  test("it drops a deleted account's address", async () => {
    const crew = await createSignedInUser(server);
    await manager.post(staffPath, { email: crew.user.email, role: 'crew' });

    await crew.delete('/account');

    expect(await listAuditEvents()).toMatchObject([
      { subjectEmail: null, summary: 'Invited as crew' },
    ]);
  });
});
