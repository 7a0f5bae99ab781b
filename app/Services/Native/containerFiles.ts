import type { FilePath } from '@Services/FileStorage';
import { Directory, File, Paths } from 'expo-file-system';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  if (segments.includes('..')) throw new Error(`path must not contain "..": ${path}`);
  return [rootName === 'documents' ? Paths.document : Paths.cache, ...segments];
}

export function resolveFile(path: FilePath): File {
  return new File(...splitPath(path));
}

export function resolveDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates the parent directories of `path` and deletes an existing file there. */
export function prepareTargetFile(path: FilePath): File {
  const file = resolveFile(path);
  const { parentDirectory } = file;
  if (!parentDirectory.exists) parentDirectory.create({ intermediates: true });
  deleteIfExists(file);
  return file;
}
