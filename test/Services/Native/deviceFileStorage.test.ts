import { deviceFileStorage as files } from '@Services/Native/deviceFileStorage';

// jest-expo backs expo-file-system with an in-memory file system.
const PATH = 'documents/test/nested/note.txt';

afterEach(() => {
  files.deleteDirectory('documents/test');
  files.deleteDirectory('cache/test');
});

it.each([
  ['documents/test/a.jpg', 'file:///mock/document/test/a.jpg'],
  ['cache/test/a b.zip', 'file:///mock/cache/test/a%20b.zip'],
] as const)('resolves %s to %s', (path, expected) => {
  expect(files.getUri(path)).toBe(expected);
});

it('refuses a path that leaves its root', () => {
  expect(() => files.getUri('cache/../note.txt')).toThrow('must not contain');
});

it('writes UTF-8 into missing directories', async () => {
  files.writeText(PATH, 'Кава');
  expect(Buffer.from(await files.readBytes(PATH)).toString('utf8')).toBe('Кава');
});

it('replaces an existing file when copying', async () => {
  files.writeText(PATH, 'previous content');
  files.writeText('cache/test/source.txt', 'new');
  await files.copyFile('cache/test/source.txt', PATH);
  expect(files.getSizeBytes(PATH)).toBe(3);
});

it('reports no size for a missing file', () => {
  expect(files.getSizeBytes(PATH)).toBeNull();
});

it('ignores the deletion of a missing file', () => {
  expect(() => files.deleteFile(PATH)).not.toThrow();
});

it('deletes a directory recursively', () => {
  files.writeText(PATH, 'text');
  files.deleteDirectory('documents/test');
  expect(files.getSizeBytes(PATH)).toBeNull();
});
