import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '../../../core/api/images';
import { createBlankPicture } from '../../support/menuFixtures';
import { announceUpload } from '../../support/announceUpload';
import {
  restaurant,
  server,
  setUpMenuTests,
} from '../menuEditor/menuTestContext';

setUpMenuTests();

async function uploadPicture(picture = createBlankPicture(1200, 800).png()) {
  return (await restaurant.uploadImage(await picture.toBuffer())).body.imageUrl;
}

async function readMetadata(url) {
  return sharp((await server.guest.get(url)).body).metadata();
}

test.each([160, 480, 960])(
  'an upload is served as a WebP %i pixels wide',
  async width => {
    const metadata = await readMetadata(
      `${await uploadPicture()}?width=${width}`,
    );
    expect(metadata).toMatchObject({ format: 'webp', width });
  },
);

test('a small photo is never enlarged', async () => {
  const url = await uploadPicture(createBlankPicture(300, 200).png());
  expect((await readMetadata(`${url}?width=960`)).width).toBe(300);
});

test('a rotated phone photo is stored upright', async () => {
  const url = await uploadPicture(
    createBlankPicture(400, 200).jpeg().withMetadata({ orientation: 6 }),
  );
  expect(await readMetadata(url)).toMatchObject({ width: 200, height: 400 });
});

test('a transparent area becomes white', async () => {
  const url = await uploadPicture(
    createBlankPicture(400, 200).ensureAlpha(0).png(),
  );
  const pixels = await sharp((await server.guest.get(url)).body)
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('EXIF data is removed', async () => {
  const url = await uploadPicture(
    createBlankPicture(400, 200)
      .jpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } }),
  );
  expect((await readMetadata(url)).exif).toBeUndefined();
});

test('a photo may be cached forever', async () => {
  const { headers } = await server.guest.get(await uploadPicture());
  expect(headers.get('cache-control')).toBe(
    'public, max-age=31536000, immutable',
  );
});

test('an unlisted width is refused', async () => {
  const { body } = await server.guest.get(`/images/${randomUUID()}?width=500`);
  expect(body.message).toBe('The width must be one of 160, 480, 960.');
});

test.each([
  ['text', () => 'name,price', /not a photo/],
  [
    'an SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>',
    /not a photo/,
  ],
  [
    'a truncated file',
    async () =>
      (await createBlankPicture(900, 900).jpeg().toBuffer()).subarray(0, 1500),
    /not a photo/,
  ],
  [
    'a tiny picture',
    () => createBlankPicture(8, 8).png().toBuffer(),
    /too small/,
  ],
  [
    'a strip',
    () => createBlankPicture(100, 2000).png().toBuffer(),
    /too narrow/,
  ],
  [
    'too many pixels',
    () =>
      createBlankPicture(7100, 7100).jpeg({ optimizeCoding: false }).toBuffer(),
    /50 megapixels/,
  ],
])('refuses %s with the reason', async (_kind, createFile, message) => {
  const response = await restaurant.uploadImage(await createFile());
  expect(response).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(message) },
  });
});

test('refuses an oversize file before reading it', async () => {
  const response = await announceUpload(
    `${server.url}${restaurant.path}/images`,
    restaurant.manager.token,
    'image/jpeg',
    MAX_IMAGE_BYTES + 1,
  );
  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('8 MB') },
  });
});

test.each([
  ['another site', 'https://example.test/a.png', 400],
  ['no upload', `/images/${randomUUID()}`, 422],
])('an item cannot use the address of %s', async (_kind, imageUrl, status) => {
  const item = await restaurant.addItem();
  const response = await restaurant.manager.patch(`/partner/items/${item.id}`, {
    imageUrl,
  });
  expect(response.status).toBe(status);
});

test('an upload deletes only the old photos that nothing shows', async () => {
  const [unused, itemPhoto, formerCover] = [
    await uploadPicture(),
    await uploadPicture(),
    await uploadPicture(),
  ];
  await restaurant.addItem({ imageUrl: itemPhoto });
  await restaurant.manager.patch(restaurant.path, { imageUrl: formerCover });
  await restaurant.manager.patch(restaurant.path, { imageUrl: null });
  await server.db
    .updateTable('images')
    .set({ lastUsedAt: new Date(0) })
    .execute();
  const recent = await uploadPicture();
  await uploadPicture();

  const responses = await Promise.all(
    [unused, itemPhoto, formerCover, recent].map(url => server.guest.get(url)),
  );
  expect(responses.map(response => response.status)).toEqual([
    404, 200, 200, 200,
  ]);
});
