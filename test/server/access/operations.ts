import { randomUUID } from 'node:crypto';
import {
  createSignedInUser,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import { placeOrder } from '../../support/orders';

/** Every operation in /openapi.json, named as in "GET /orders/{id}". */
export async function listOperations(server) {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  return Object.entries<any>(paths).flatMap(([path, pathItem]) =>
    Object.entries<any>(pathItem).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      summary: operation.summary,
      access: operation['x-access'],
      parameters: operation.parameters ?? [],
      bodySchema: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}

/** A restaurant with one item and one placed order. */
export async function insertTargetResources(server) {
  const restaurant = await insertRestaurant(server);
  const item = await insertMenuItem(server, restaurant.id);
  const owner = await createSignedInUser(server);
  const order = await placeOrder(owner, item);
  const idsByCollection = {
    airports: restaurant.airportId,
    restaurants: restaurant.id,
    items: item.id,
    orders: order.id,
    payments: order.paymentId,
  };
  return {
    restaurant,
    item,
    owner,
    order,
    /** Fills each path parameter with the matching resource's id, or else a random id. */
    buildUrl: (path: string) =>
      path.replace(
        /([\w-]+)\/\{\w+\}/g,
        (_match, collection) =>
          `${collection}/${idsByCollection[collection] ?? randomUUID()}`,
      ),
  };
}

/** A value with the types of JSON Schema `schema`, whose free-form strings are all `text`. */
export function buildSampleValue(schema, text: string) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) {
    return buildSampleValue(alternatives[0], text);
  }
  if (schema.enum || 'const' in schema) {
    return schema.enum?.[0] ?? schema.const;
  }
  const stringsByFormat = {
    uuid: randomUUID(),
    date: '2027-01-12',
    'date-time': '2027-01-12T17:00:00Z',
  };
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          buildSampleValue(property, text),
        ]),
      );
    case 'array':
      return [buildSampleValue(schema.items ?? {}, text)];
    case 'integer':
    case 'number':
      return 1;
    case 'boolean':
      return true;
    default:
      return stringsByFormat[schema.format] ?? text;
  }
}
