import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import {
  deletePhoto,
  listPhotos,
  PHOTO_LIMITS,
  photoFile,
  reportPhoto,
  uploadPhoto,
} from '@ows/core/contract/api/photos';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { HOUR_MS } from '../services';
import { mediaPhotos } from '../testing/mediaFiles';
import { addStation, picture } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { writeProvisionally } from './media';

const api = useTestApi({ LOG_LEVEL: 'silent' });
const JPEG = await picture().jpeg().toBuffer();
let ann, station;

beforeEach(async () => {
  ann = await api.signUp('Ann');
  station = await addStation(ann);
});

const upload = (file, photoId = randomUUID()) => ({ params: { id: station.id }, query: { photoId }, file });
const at = ({ id }) => ({ params: { id } });
const listed = async (athlete) => (await athlete.call(listPhotos, { ...at(station), query: {} })).items;
const files = () => mediaPhotos(api.config.MEDIA_DIR);

/** A PNG whose header claims another size. */
async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

it('turns a photo upright, brings it to 1600 px and drops its EXIF', async () => {
  const exif = { IFD0: { Artist: 'secret' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } };
  const sideways = await picture(2400, 1200)
    .withExif(exif)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await ann.call(uploadPhoto, upload(sideways));
  expect(photo).toMatchObject({ width: 800, height: 1600, authorName: 'Ann', userId: ann.userId });

  const response = await api.guest.send(photoFile, at(photo));
  expect(response.headers['content-type']).toBe('image/jpeg');
  const served = await sharp(response.rawPayload).metadata();
  expect([served.width, served.height, served.exif, served.orientation]).toEqual([
    800,
    1600,
    undefined,
    undefined,
  ]);
});

it('takes a small PNG without enlarging it, and drops what was appended to it', async () => {
  const file = Buffer.concat([
    await picture(300, 200).png().toBuffer(),
    Buffer.from('<script>hidden</script>'),
  ]);
  const photo = await ann.call(uploadPhoto, upload(file));
  expect([photo.width, photo.height]).toEqual([300, 200]);
  expect((await api.guest.send(photoFile, at(photo))).body).not.toContain('hidden');
});

it.each([
  ['text', async () => Buffer.from('not a photo'), 415, /not a JPEG or PNG/],
  ['an empty file', async () => Buffer.alloc(0), 415, /not a JPEG or PNG/],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    /JPEG/,
  ],
  ['a WebP', () => picture().webp().toBuffer(), 415, /JPEG/],
  ['a JPEG signature alone', async () => JPEG.subarray(0, 12), 422, /damaged/],
  [
    'a JPEG cut short',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    422,
    /damaged/,
  ],
  ['900 megapixels', () => pngClaiming(30_000, 30_000), 413, /30000 × 30000.*50 megapixels/],
  ['a byte too many', async () => Buffer.concat([JPEG], PHOTO_LIMITS.bytes + 1), 413, /8 MB/],
  ['no file', async () => undefined, 400, /multipart/],
])('refuses %s, says why and stores nothing', async (_, make, status, message) => {
  const response = await ann.send(uploadPhoto, upload(await make()));
  expect([response.statusCode, response.json().message]).toEqual([status, expect.stringMatching(message)]);
  expect([await listed(ann), files()]).toEqual([[], []]);
});

it('takes a file of exactly 8 MB', async () => {
  expect((await ann.send(uploadPhoto, upload(Buffer.concat([JPEG], PHOTO_LIMITS.bytes)))).statusCode).toBe(
    200,
  );
});

it("stores a repeated upload once, and keeps its id from others' use", async () => {
  const input = upload(JPEG);
  const [first, second] = await Promise.all([ann.call(uploadPhoto, input), ann.call(uploadPhoto, input)]);
  expect([second, await ann.call(uploadPhoto, input)]).toEqual([first, first]);
  expect((await (await api.signUp()).send(uploadPhoto, input)).statusCode).toBe(409);
  expect(files()).toEqual([first.storagePath]);
});

it('pages newest first, also through photos of the same instant', async () => {
  const older = await Promise.all([1, 2, 3].map(() => ann.call(uploadPhoto, upload(JPEG))));
  api.advance(1000);
  const newest = await ann.call(uploadPhoto, upload(JPEG));
  const first = await ann.call(listPhotos, { ...at(station), query: { limit: 2 } });
  const second = await ann.call(listPhotos, { ...at(station), query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items]).toEqual([
    newest,
    ...older.sort((a, b) => (a.id < b.id ? 1 : -1)),
  ]);
  expect(second.next).toBeNull();
});

it('lets only the author delete a photo, file and all', async () => {
  const photo = await ann.call(uploadPhoto, upload(JPEG));
  expect((await (await api.signUp()).send(deletePhoto, at(photo))).statusCode).toBe(403);
  for (let repeat = 0; repeat < 2; repeat++) await ann.call(deletePhoto, at(photo));
  expect([files(), (await api.guest.send(photoFile, at(photo))).statusCode]).toEqual([[], 404]);
});

it("hides a photo from its reporter at once, and from all at three athletes' reports", async () => {
  const photo = await ann.call(uploadPhoto, upload(JPEG));
  const [bo, cy, di] = [await api.signUp(), await api.signUp(), await api.signUp()];
  for (let repeat = 0; repeat < 3; repeat++) await bo.call(reportPhoto, at(photo));
  expect([await listed(bo), await listed(ann)]).toEqual([[], [photo]]);
  await Promise.all([cy.call(reportPhoto, at(photo)), di.call(reportPhoto, at(photo))]);
  expect([await listed(ann), (await api.guest.send(photoFile, at(photo))).statusCode]).toEqual([[], 404]);
});

it('clears away the file of an upload that never finished, and no other', async () => {
  const photo = await ann.call(uploadPhoto, upload(JPEG));
  await writeProvisionally(api, `photos/${ann.userId}/unfinished.jpg`, JPEG);
  await api.runJobs();
  expect(files()).toHaveLength(2);
  api.advance(HOUR_MS);
  await api.runJobs();
  expect(files()).toEqual([photo.storagePath]);
});

it('acknowledges nothing while media storage cannot be written, and takes the retry after', async () => {
  const input = upload(JPEG);
  await mkdir(api.config.MEDIA_DIR);
  await writeFile(`${api.config.MEDIA_DIR}/photos`, 'in the way');
  expect((await ann.send(uploadPhoto, input)).statusCode).toBe(503);
  expect(await listed(ann)).toEqual([]);
  await rm(`${api.config.MEDIA_DIR}/photos`);
  expect([await ann.call(uploadPhoto, input)]).toEqual(await listed(ann));
});
