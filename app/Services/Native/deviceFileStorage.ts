import type { FileStorage } from '@Services/FileStorage';

import { deleteIfExists, prepareTargetFile, resolveDirectory, resolveFile } from './containerFiles';

export const deviceFileStorage: FileStorage = {
  getUri: (path) => resolveFile(path).uri,

  getSizeBytes(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },

  readBytes: async (path) => resolveFile(path).bytes(),

  writeText: (path, text) => prepareTargetFile(path).write(text),

  async copyFile(sourcePath, targetPath) {
    await resolveFile(sourcePath).copy(prepareTargetFile(targetPath));
  },

  deleteFile: (path) => deleteIfExists(resolveFile(path)),

  deleteDirectory: (path) => deleteIfExists(resolveDirectory(path)),
};
