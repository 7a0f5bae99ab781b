import type { FilePath } from './FileStorage';

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export interface Archiver {
  /** Stores the contents of `directoryPath` at the root of a new archive. */
  createArchive(directoryPath: FilePath, archivePath: FilePath): Promise<void>;
  /** Lists files, not directories. Rejects when the file is not a complete zip archive. */
  listEntries(archivePath: FilePath): Promise<ArchiveEntry[]>;
  /** Writes each entry to `directoryPath/entryPath`. */
  extractEntries(
    archivePath: FilePath,
    entryPaths: string[],
    directoryPath: FilePath,
  ): Promise<void>;
}
