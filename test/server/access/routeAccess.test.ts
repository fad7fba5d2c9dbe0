import { createHttpApp } from '../../../server/http/httpApp';
import { createApiClient } from '../../support/apiClient';
import {
  createSignedInStaff,
  createSignedInUser,
  insertRestaurant,
} from '../../support/fixtures';
import { startTestServer } from '../../support/testServer';
import {
  buildSampleValue,
  insertTargetResources,
  listOperations,
} from './operations';
import { createRemovedManager } from './removedStaff';

// Listed here, independently of the routes, so that loosening a rule fails a test.
const GUEST_OPERATIONS = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/apple-developer-merchantid-domain-association',
  'GET /.well-known/assetlinks.json',
  'GET /airports',
  'GET /airports/{id}/plan',
  'GET /airports/{id}/plan/{version}/levels/{level}/overlay.png',
  'GET /coupons',
  'GET /health',
  'GET /images/{id}',
  'GET /live',
  'GET /openapi.json',
  'GET /payment-sessions/{id}',
  'GET /ping',
  'GET /restaurants',
  'GET /restaurants/{id}/menu',
  'GET /restaurants/{id}/slots',
  'GET /search',
  'POST /auth/email-code',
  'POST /auth/passkey',
  'POST /coupons/validate',
  'POST /payment-webhook',
];
const CREW_OPERATIONS = [
  'GET /partner/orders/{id}',
  'GET /partner/restaurants/{id}',
  'GET /partner/restaurants/{id}/board',
  'GET /partner/restaurants/{id}/menu',
  'GET /partner/restaurants/{id}/orders',
  'PATCH /partner/items/{id}',
  'PATCH /partner/items/{id}/options/{optionId}',
  'PATCH /partner/restaurants/{id}',
  'POST /partner/orders/{id}/delay',
  'POST /partner/orders/{id}/status',
];
const OWN_ACCESS_OPERATIONS = [
  'GET /partner/access',
  'GET /partner/restaurants',
];
const GUEST_RULES = ['public', 'optional_user'];
const USER_RULES = [...GUEST_RULES, 'user'];
const STAFF_RULES = ['crew', 'manager', 'operator'];

let server;
let operations;
let target;

beforeAll(async () => {
  server = await startTestServer();
  operations = await listOperations(server);
});
beforeEach(async () => {
  target = await insertTargetResources(server);
});
afterAll(() => server.stop());

function listNames(predicate) {
  return operations
    .filter(predicate)
    .map(operation => operation.name)
    .sort();
}

/** Each call gets a new client, since some operations end the session. */
async function callOperations(selectedOperations, createClient) {
  const results: any[] = [];
  for (const { name, method, path, access, bodySchema } of selectedOperations) {
    const client = await createClient();
    const body = bodySchema && buildSampleValue(bodySchema, 'text');
    const response = await client.sendRequest(
      method,
      target.buildUrl(path),
      body,
    );
    results.push({ name, access, ...response });
  }
  return results;
}

describe('declared rules', () => {
  test('every operation has a rule and a summary', () => {
    const knownRules = [...USER_RULES, ...STAFF_RULES];

    expect(
      listNames(
        ({ access, summary }) => !knownRules.includes(access) || !summary,
      ),
    ).toEqual([]);
  });

  test('a route without a rule cannot be registered', async () => {
    const app = await createHttpApp(server.context);

    expect(() => app.get('/undeclared', async () => 'secret')).toThrow(
      'declares no config.access',
    );
  });

  test('only the listed operations admit guests', () => {
    expect(listNames(({ access }) => GUEST_RULES.includes(access))).toEqual(
      GUEST_OPERATIONS,
    );
  });

  test('only the listed operations admit crew', () => {
    expect(listNames(({ access }) => access === 'crew')).toEqual(
      CREW_OPERATIONS,
    );
  });

  test('/partner operations need a staff role', () => {
    expect(
      listNames(
        ({ path, access }) =>
          path.startsWith('/partner/') && !STAFF_RULES.includes(access),
      ),
    ).toEqual(OWN_ACCESS_OPERATIONS);
  });

  test('/operator operations need an operator', () => {
    expect(
      listNames(
        ({ path, access }) =>
          path.startsWith('/operator/') && access !== 'operator',
      ),
    ).toEqual([]);
  });
});

describe('walk of every operation', () => {
  test.each([
    {
      actor: 'a stranger',
      createClient: () => server.guest,
      admittedRules: GUEST_RULES,
      refusalStatus: 401,
    },
    {
      actor: 'an invalid token',
      createClient: () => createApiClient(server.url, 'invalid'),
      admittedRules: ['public'],
      refusalStatus: 401,
    },
    {
      actor: 'a traveler',
      createClient: () => createSignedInUser(server),
      admittedRules: USER_RULES,
      refusalStatus: 403,
    },
    {
      actor: 'crew',
      createClient: () =>
        createSignedInStaff(server, 'crew', target.restaurant.id),
      admittedRules: [...USER_RULES, 'crew'],
      refusalStatus: 403,
    },
    {
      actor: "another restaurant's manager",
      createClient: async () =>
        createSignedInStaff(
          server,
          'manager',
          (await insertRestaurant(server)).id,
        ),
      admittedRules: USER_RULES,
      refusalStatus: 403,
    },
    {
      actor: 'removed staff',
      createClient: () => createRemovedManager(server, target.restaurant.id),
      admittedRules: USER_RULES,
      refusalStatus: 403,
    },
  ])(
    '$actor is refused wherever the rule excludes them',
    async ({ createClient, admittedRules, refusalStatus }) => {
      const results = await callOperations(operations, createClient);

      const violations = results
        .filter(({ access, status }) =>
          admittedRules.includes(access)
            ? status >= 500
            : status !== refusalStatus,
        )
        .map(({ name, status }) => `${name} answered ${status}`);
      expect(violations).toEqual([]);
    },
  );

  test("crew can read their own restaurant's board", async () => {
    const crew = await createSignedInStaff(
      server,
      'crew',
      target.restaurant.id,
    );

    const { body } = await crew.get(
      `/partner/restaurants/${target.restaurant.id}/board`,
    );

    expect(body.orders).toMatchObject([{ id: target.order.id }]);
  });

  test("a traveler gets a 404 for another user's order", async () => {
    const orderOperations = operations.filter(({ path }) =>
      path.startsWith('/orders/{id}'),
    );

    const results = await callOperations(orderOperations, () =>
      createSignedInUser(server),
    );

    expect(new Set(results.map(result => result.status))).toEqual(
      new Set([404]),
    );
  });

  test("no response shows a traveler another user's data", async () => {
    const results = await callOperations(operations, () =>
      createSignedInUser(server),
    );

    const responseText = JSON.stringify(results.map(result => result.body));
    expect(responseText).not.toContain(target.order.id);
    expect(responseText).not.toContain(target.owner.user.email);
  });
});
