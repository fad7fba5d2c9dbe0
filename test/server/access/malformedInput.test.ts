import { randomUUID } from 'node:crypto';
import { createSignedInStaff } from '../../support/fixtures';
import { startTestServer } from '../../support/testServer';
import {
  buildSampleValue,
  insertTargetResources,
  listOperations,
} from './operations';

const UNSTORABLE_TEXTS = [
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'a\ud800b'],
];

let server;
let operations;
let operator;
let target;

beforeAll(async () => {
  server = await startTestServer();
  operations = await listOperations(server);
  operator = await createSignedInStaff(server, 'operator');
  target = await insertTargetResources(server);
});
afterAll(() => server.stop());

/** Sends each request as the operator, and describes those whose status fails `isExpectedStatus`. */
async function listViolations(requests, isExpectedStatus) {
  expect(requests.length).toBeGreaterThan(10);
  const violations: string[] = [];
  for (const { method, path, query = '', body } of requests) {
    const { status } = await operator.sendRequest(
      method,
      target.buildUrl(path) + query,
      body,
      {
        'idempotency-key': randomUUID(),
      },
    );
    if (!isExpectedStatus(status)) {
      violations.push(`${method} ${path}${query} answered ${status}`);
    }
  }
  return violations;
}

const isClientError = status => status >= 400 && status < 500;
const isHandled = status => status < 500;

function buildBodyRequests(buildBody) {
  return operations
    .filter(operation => operation.bodySchema)
    .map(operation => ({
      ...operation,
      body: buildBody(operation.bodySchema),
    }));
}

test.each(['{"broken":', '\0', '', '"text"', '{"__proto__":{}}'])(
  'the body %j gets a 4xx from every operation',
  async body => {
    expect(
      await listViolations(
        buildBodyRequests(() => body),
        isClientError,
      ),
    ).toEqual([]);
  },
);

test.each(UNSTORABLE_TEXTS)(
  '%s in a body causes no 5xx',
  async (_name, text) => {
    const requests = buildBodyRequests(schema =>
      buildSampleValue(schema, text),
    );

    expect(await listViolations(requests, isHandled)).toEqual([]);
  },
);

test('a NUL character in a path parameter gets a 4xx', async () => {
  const requests = operations.flatMap(({ method, path, parameters }) =>
    parameters
      .filter(parameter => parameter.in === 'path')
      .map(({ name }) => ({
        method,
        path: path.replace(`{${name}}`, 'a%00b'),
      })),
  );

  expect(await listViolations(requests, isClientError)).toEqual([]);
});

test.each(['a\0b', '9'.repeat(40)])(
  'the query value %j causes no 5xx',
  async text => {
    const requests = operations.flatMap(({ method, path, parameters }) => {
      const validEntries = parameters
        .filter(parameter => parameter.in === 'query' && parameter.required)
        .map(({ name, schema }) => [
          name,
          name === 'airportId'
            ? target.restaurant.airportId
            : buildSampleValue(schema, 'text'),
        ]);
      return parameters
        .filter(parameter => parameter.in === 'query')
        .map(({ name }) => ({
          ...Object.fromEntries(validEntries),
          [name]: text,
        }))
        .map(values => ({
          method,
          path,
          query: `?${new URLSearchParams(values)}`,
        }));
    });

    expect(await listViolations(requests, isHandled)).toEqual([]);
  },
);
