import { deviceFileStorage } from '@Services/Native/deviceFileStorage';
import { zipArchiver } from '@Services/Native/zipArchiver';
import { listContents, unzip, zip } from 'react-native-zip-archive';

jest.mock('react-native-zip-archive');

beforeEach(() => jest.clearAllMocks());

it('passes decoded absolute paths', async () => {
  await zipArchiver.createArchive('cache/my export', 'cache/дані.zip');
  expect(zip).toHaveBeenCalledWith('/mock/cache/my export', '/mock/cache/дані.zip');
});

it('deletes an existing archive instead of appending to it', async () => {
  deviceFileStorage.writeText('cache/export.zip', 'previous archive');
  await zipArchiver.createArchive('cache/export', 'cache/export.zip');
  expect(deviceFileStorage.getSizeBytes('cache/export.zip')).toBeNull();
});

it('lists files with their uncompressed size and omits directories', async () => {
  jest.mocked(listContents).mockResolvedValue([
    { path: 'images/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
    { path: 'data.json', size: 900, compressedSize: 90, isDirectory: false, isEncrypted: false },
  ]);
  expect(await zipArchiver.listEntries('cache/import.zip')).toEqual([
    { path: 'data.json', sizeBytes: 900 },
  ]);
});

it('extracts only the requested entries', async () => {
  await zipArchiver.extractEntries('cache/import.zip', ['data.json'], 'cache/import');
  expect(unzip).toHaveBeenCalledWith('/mock/cache/import.zip', '/mock/cache/import', {
    entries: ['data.json'],
  });
});

it('extracts nothing for an empty entry list', async () => {
  await zipArchiver.extractEntries('cache/import.zip', [], 'cache/import');
  expect(unzip).not.toHaveBeenCalled();
});
