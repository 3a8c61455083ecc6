import { File, Paths } from 'expo-file-system';

import { createPatternFileStore } from './createPatternFileStore';

const store = createPatternFileStore();
const cropFile = new File(Paths.cache, 'crop.jpg');

beforeEach(() => cropFile.write('image bytes'));

afterEach(() => {
  jest.restoreAllMocks();
  store.deleteAllTiles();
});

it('copies the image into app storage', async () => {
  const result = await store.saveTile('fern', cropFile.uri);

  expect(result).toEqual({ outcome: 'saved' });
  expect(store.getTileUri('fern')).toBe(`${Paths.document.uri}patterns/fern.jpg`);
  expect(new File(store.getTileUri('fern')).textSync()).toBe('image bytes');
});

it('reports an image that is gone as unreadable', async () => {
  cropFile.delete();

  const result = await store.saveTile('fern', cropFile.uri);

  expect(result).toEqual({ outcome: 'failed', cause: 'unreadable' });
});

it.each([
  ['No space left on device', 'diskFull'],
  ['I/O error', 'writeFailed'],
])('leaves no partial file after "%s", and reports %s', async (message, cause) => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write('ima');
    throw new Error(message);
  });

  const result = await store.saveTile('fern', cropFile.uri);

  expect(result).toEqual({ outcome: 'failed', cause });
  expect(store.hasTile('fern')).toBe(false);
});

it('deletes one tile and keeps the others', async () => {
  await store.saveTile('fern', cropFile.uri);
  await store.saveTile('brick', cropFile.uri);

  store.deleteTile('fern');

  expect([store.hasTile('fern'), store.hasTile('brick')]).toEqual([false, true]);
});

it('ignores the deletion of a tile that is gone', () => {
  expect(() => store.deleteTile('fern')).not.toThrow();
});

it('saves again after all tiles are deleted', async () => {
  await store.saveTile('fern', cropFile.uri);

  store.deleteAllTiles();
  await store.saveTile('brick', cropFile.uri);

  expect([store.hasTile('fern'), store.hasTile('brick')]).toEqual([false, true]);
});
