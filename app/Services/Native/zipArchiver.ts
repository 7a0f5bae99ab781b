import type { Archiver } from '@Services/Archiver';
import type { Directory, File } from 'expo-file-system';
import { listContents, unzip, zip } from 'react-native-zip-archive';

import { prepareTargetFile, resolveDirectory, resolveFile } from './containerFiles';

/** The library accepts a URI but does not percent-decode it. */
function toAbsolutePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace('file://', '').replace(/\/$/, ''));
}

export const zipArchiver: Archiver = {
  async createArchive(directoryPath, archivePath) {
    const directory = resolveDirectory(directoryPath);
    // On Android the library would append to an existing archive.
    const archive = prepareTargetFile(archivePath);
    await zip(toAbsolutePath(directory), toAbsolutePath(archive));
  },

  async listEntries(archivePath) {
    const entries = await listContents(toAbsolutePath(resolveFile(archivePath)));
    return entries
      .filter((entry) => !entry.isDirectory)
      .map(({ path, size }) => ({ path, sizeBytes: size }));
  },

  async extractEntries(archivePath, entryPaths, directoryPath) {
    // The library rejects an empty `entries` list.
    if (entryPaths.length === 0) return;
    const archive = resolveFile(archivePath);
    const directory = resolveDirectory(directoryPath);
    directory.create({ intermediates: true, idempotent: true });
    await unzip(toAbsolutePath(archive), toAbsolutePath(directory), { entries: entryPaths });
  },
};
