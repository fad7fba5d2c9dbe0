import sharp from 'sharp';
import { createSignedInStaff, insertRestaurant } from './fixtures';

export const SIZE_GROUP = {
  id: 'size',
  name: 'Size',
  required: true,
  min: 1,
  max: 1,
  options: [
    { id: 'small', name: 'Small', priceCents: 0, soldOut: false },
    { id: 'large', name: 'Large', priceCents: 100, soldOut: false },
  ],
};

export function createBlankPicture(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A new restaurant with an empty menu, and its signed-in manager. */
export async function createManagedRestaurant(server, overrides = {}) {
  const { id, airportId } = await insertRestaurant(server, overrides);
  const manager = await createSignedInStaff(server, 'manager', id);
  const path = `/partner/restaurants/${id}`;
  const getMenu = async () =>
    (await server.guest.get(`/restaurants/${id}/menu`)).body;
  const importCsv = (csv, query = '') =>
    manager.post(`${path}/menu/import?${query}`, csv, {
      'content-type': 'text/csv',
    });

  return {
    id,
    airportId,
    path,
    manager,
    getMenu,
    importCsv,
    previewCsv: async csv => (await importCsv(csv, 'preview=true')).body,
    exportCsv: async () => (await manager.get(`${path}/menu/export`)).body,
    addItem: async (fields = {}) =>
      (
        await manager.post(`${path}/items`, {
          name: 'Tea',
          priceCents: 230,
          ...fields,
        })
      ).body,
    uploadImage: (bytes, contentType = 'image/png') =>
      manager.post(`${path}/images`, bytes, { 'content-type': contentType }),
    listItemPaths: async () =>
      (await getMenu()).items.map(item => `${item.category}/${item.name}`),
  };
}
