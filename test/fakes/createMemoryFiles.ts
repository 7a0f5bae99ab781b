import type { ArchiveEntry, Archiver } from '@Services/Archiver';
import type { FileStorage } from '@Services/FileStorage';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

function toDataUri(bytes: Uint8Array): string {
  const content = strFromU8(bytes, true);
  return `data:${content.startsWith('<svg') ? 'image/svg+xml' : 'image/jpeg'};base64,${btoa(content)}`;
}

/** A file system in memory, with an archiver that reads and writes real zip files. */
export function createMemoryFiles(contents = new Map<string, Uint8Array>()) {
  const state = { isDiskFull: false };

  function getBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (bytes === undefined) throw new Error(`ENOENT: ${path} does not exist`);
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    if (state.isDiskFull) throw new Error(`ENOSPC: no space left on device for ${path}`);
    contents.set(path, bytes);
  }

  const listPaths = (directoryPath: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  const storage: FileStorage = {
    getUri: (path) => toDataUri(getBytes(path)),
    getSizeBytes: (path) => contents.get(path)?.length ?? null,
    readBytes: async (path) => getBytes(path),
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, getBytes(sourcePath)),
    deleteFile: (path) => void contents.delete(path),
    deleteDirectory: (directoryPath) =>
      listPaths(directoryPath).forEach((path) => contents.delete(path)),
  };

  const archiver: Archiver = {
    async createArchive(directoryPath, archivePath) {
      const entries = listPaths(directoryPath).map((path) => [
        path.slice(directoryPath.length + 1),
        getBytes(path),
      ]);
      writeBytes(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(getBytes(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, entryPaths, directoryPath) {
      const unsafePath = entryPaths.find((path) => path.split('/').includes('..'));
      if (unsafePath) throw new Error(`ERR_UNSAFE_PATH: ${unsafePath} leaves ${directoryPath}`);
      const entries = unzipSync(getBytes(archivePath), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      Object.entries(entries).forEach(([name, bytes]) =>
        writeBytes(`${directoryPath}/${name}`, bytes),
      );
    },
  };

  return { files: { ...storage, state, contents, getBytes, writeBytes, listPaths }, archiver };
}

export type MemoryFiles = ReturnType<typeof createMemoryFiles>['files'];
