import sharp from 'sharp';

import { MAX_LOGO_BYTES } from '@/core/groups/group';

import { addGroup } from '../groups/club';
import { testServer } from '../helpers/server';

const server = testServer();

const picture = (width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: '#0369A1' } });

async function club() {
  const owner = await server.signUp();
  const group = await addGroup(owner);
  const upload = (logo?: Buffer | null) =>
    owner.put(group, { name: 'Fjord dippers', logo: logo && logo.toString('base64') });
  return { upload };
}

const download = (url: string) => server.get(url.replace('/api', ''));

it('stores a photo without its location or any other tag, and serves it with no token', async () => {
  const { upload } = await club();
  const tags = { IFD0: { Artist: 'Someone' }, IFD3: { GPSLatitude: '59/1 54/1 0/1' } };
  const photo = await picture().withExif(tags).jpeg().toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { bytes, headers } = await download((await upload(photo)).body.logoUrl);
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  expect([format, width, height]).toEqual(['webp', 256, 256]);
  expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  expect(headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('immutable'),
  });
});

it('takes a file of exactly 1 MB, and not a byte more', async () => {
  const { upload } = await club();
  const photo = await picture().jpeg().toBuffer();
  expect((await upload(Buffer.concat([photo], MAX_LOGO_BYTES))).status).toBe(200);
  const refused = await upload(Buffer.concat([photo], MAX_LOGO_BYTES + 1));
  expect(refused.body.error.code).toBe('logo_too_large');
  expect((await upload(Buffer.alloc(2 * MAX_LOGO_BYTES))).status).toBe(413);
});

it('refuses what is no JPEG, PNG or WebP of a sane size, and keeps the logo it has', async () => {
  const { upload } = await club();
  const { logoUrl } = (await upload(await picture().png().toBuffer())).body;
  const files = [
    Buffer.alloc(0),
    Buffer.from('not a picture'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await picture(5100, 5100).png().toBuffer(),
  ];
  for (const file of files) expect((await upload(file)).body.error.code).toBe('logo_unreadable');
  expect((await upload()).body.logoUrl).toBe(logoUrl);
  expect((await upload(null)).body.logoUrl).toBeNull();
  expect((await download(logoUrl)).status).toBe(404);
});
