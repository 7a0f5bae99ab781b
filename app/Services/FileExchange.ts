import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { FilePath } from './FileStorage';

/** Moves files between the app's container and the rest of the phone. */
export interface FileExchange {
  /** Saves a library photo as a JPEG of at most `maxSidePx`. Resolves with false when cancelled. */
  pickImage(targetPath: FilePath, maxSidePx: number): Promise<boolean>;
  /** Copies a user-selected file. Resolves with its original name, or null when cancelled. */
  pickDocument(targetPath: FilePath): Promise<string | null>;
  /** Renders `viewRef` to a PNG. */
  captureView(viewRef: RefObject<View | null>, targetPath: FilePath): Promise<void>;
  /** Opens the share sheet for a file under `cache/`. Resolves with false when dismissed. */
  shareFile(path: FilePath, mimeType: string): Promise<boolean>;
}
