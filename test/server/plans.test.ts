import sharp from 'sharp';
import { planColors } from '../../core/plans/planColors';
import { MAX_PLAN_BYTES } from '../../core/plans/planLimits';
import {
  createSignedInStaff,
  insertAirport,
  insertRestaurant,
} from '../support/fixtures';
import {
  buildGate,
  buildGeoJson,
  buildRectangle,
  getCoordinates,
} from '../support/planFixtures';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const GEOJSON = buildGeoJson([
  buildRectangle('hall', [0, 0], [100, 40], { zone: 'after_security' }),
  buildRectangle('hall', [0, 0], [200, 120], { level: 2 }),
  buildGate('A1', [100, 20]),
]);

let server;
let operator;
let airport;

beforeAll(async () => {
  server = await startTestServer();
  operator = await createSignedInStaff(server, 'operator');
  airport = await insertAirport(server);
});
afterEach(() => removePlan());
afterAll(() => server.stop());

function uploadPlan(text = GEOJSON, client = operator) {
  return client.put(`/operator/airports/${airport.id}/plan`, text, {
    'content-type': 'application/geo+json',
  });
}

const removePlan = () =>
  operator.delete(`/operator/airports/${airport.id}/plan`);
const getPlan = () => server.guest.get(`/airports/${airport.id}/plan`);
const getListedAirport = async () =>
  (await server.guest.get('/airports')).body[0];
const getOverlay = (version, level) =>
  server.guest.get(
    `/airports/${airport.id}/plan/${version}/levels/${level}/overlay.png`,
  );

test('an upload turns the map on and gives the airport its version', async () => {
  const { version } = (await uploadPlan()).body;
  expect(await getListedAirport()).toMatchObject({
    indoorMapAvailable: true,
    planVersion: version,
  });
});

test('a guest reads the uploaded plan', async () => {
  const { version } = (await uploadPlan()).body;
  expect((await getPlan()).body).toMatchObject({
    version,
    plan: { gates: [{ name: 'A1' }], levels: [{ level: 1 }, { level: 2 }] },
  });
});

test("an overlay stretched over the plan's bounds puts a wall at its coordinates", async () => {
  await uploadPlan();
  const { version, plan } = (await getPlan()).body;
  const { north, east, south, west } = plan.bounds;
  const { data, info } = await sharp((await getOverlay(version, 1)).body)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getColorAt = meters => {
    const { lat, lng } = getCoordinates(meters);
    const column = Math.floor(((lng - west) / (east - west)) * info.width);
    const row = Math.floor(((north - lat) / (north - south)) * info.height);
    const offset = (row * info.width + column) * 3;
    return `#${data.toString('hex', offset, offset + 3).toUpperCase()}`;
  };

  expect(getColorAt([99, 39])).toBe(planColors.zones.after_security.fill);
  expect(getColorAt([103, 39])).toBe(planColors.ground);
  expect(getColorAt([99, 43])).toBe(planColors.ground);
});

test('a job renders every level without a request for it', async () => {
  await uploadPlan();
  const overlays = await waitUntil(async () => {
    const rows = await server.db
      .selectFrom('planOverlays')
      .select('level')
      .orderBy('level')
      .execute();
    return rows.length > 0 && rows;
  });
  expect(overlays).toEqual([{ level: 1 }, { level: 2 }]);
});

test('an overlay is served although its job has not run', async () => {
  const enqueueJob = jest
    .spyOn(server.context.jobs, 'enqueue')
    .mockResolvedValue(undefined);
  const { version } = (await uploadPlan()).body;
  enqueueJob.mockRestore();
  expect((await getOverlay(version, 2)).status).toBe(200);
});

test('a level that the plan lacks has no overlay', async () => {
  const { version } = (await uploadPlan()).body;
  expect((await getOverlay(version, 3)).status).toBe(404);
});

test('a second upload replaces the first', async () => {
  await uploadPlan();
  await getPlan();
  await uploadPlan(buildGeoJson([buildGate('Z9', [0, 0])]));
  expect((await getPlan()).body.plan.gates).toMatchObject([{ name: 'Z9' }]);
});

test('simultaneous uploads leave one whole plan', async () => {
  const responses = await Promise.all([
    uploadPlan(),
    uploadPlan(),
    uploadPlan(),
  ]);
  const { planVersion } = await getListedAirport();
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await getPlan()).body.version).toBe(planVersion);
  expect((await getOverlay(planVersion, 2)).status).toBe(200);
});

test('a refused upload names the problem and keeps the current plan', async () => {
  const { version } = (await uploadPlan()).body;
  const response = await uploadPlan(
    buildGeoJson([buildGate('A1', [0, 0], { level: 'upper' })]),
  );
  expect(response).toMatchObject({
    status: 422,
    body: {
      code: 'invalid_plan',
      message: expect.stringContaining('Feature 1 (gate "A1")'),
    },
  });
  expect((await getPlan()).body.version).toBe(version);
});

test('a file over the size limit is refused', async () => {
  const response = await uploadPlan(GEOJSON.padEnd(MAX_PLAN_BYTES + 1));
  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('2 MB') },
  });
});

test('a manager cannot upload a plan', async () => {
  const manager = await createSignedInStaff(
    server,
    'manager',
    (
      await insertRestaurant(server)
    ).id,
  );
  expect((await uploadPlan(GEOJSON, manager)).status).toBe(403);
});

test('removing a plan removes its version and overlays', async () => {
  const { version } = (await uploadPlan()).body;
  await removePlan();
  expect((await getListedAirport()).planVersion).toBeNull();
  expect((await getPlan()).status).toBe(404);
  expect((await getOverlay(version, 1)).status).toBe(404);
});
