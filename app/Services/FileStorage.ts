/** A path inside the app's container. It stays valid when iOS moves the container. */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Writing creates missing parent directories and replaces an existing file. */
export interface FileStorage {
  /** Returns a URI that `Image` can load. */
  getUri(path: FilePath): string;
  /** Returns null when the file does not exist. */
  getSizeBytes(path: FilePath): number | null;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Writes UTF-8. */
  writeText(path: FilePath, text: string): void;
  copyFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: FilePath): void;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(path: FilePath): void;
}
