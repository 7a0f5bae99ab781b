import type { FileExchange } from '@Services/FileExchange';

import type { MemoryFiles } from './createMemoryFiles';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** A null `pickedImage` or `pickedDocument` makes that picker report a cancel. */
export function createFakeFileExchange(files: MemoryFiles) {
  const state = {
    pickedImage: null as Uint8Array | null,
    pickedDocument: null as { name: string; bytes: Uint8Array } | null,
    isShareDismissed: false,
    sharedFiles: [] as { path: string; mimeType: string; bytes: Uint8Array }[],
  };
  const exchange: FileExchange = {
    async pickImage(targetPath) {
      if (state.pickedImage) files.writeBytes(targetPath, state.pickedImage);
      return state.pickedImage !== null;
    },
    async pickDocument(targetPath) {
      if (state.pickedDocument) files.writeBytes(targetPath, state.pickedDocument.bytes);
      return state.pickedDocument?.name ?? null;
    },
    async captureView(viewRef, targetPath) {
      if (viewRef.current === null) throw new Error('viewRef is not attached to a view');
      files.writeBytes(targetPath, PNG_SIGNATURE);
    },
    async shareFile(path, mimeType) {
      state.sharedFiles.push({ path, mimeType, bytes: files.getBytes(path) });
      return !state.isShareDismissed;
    },
  };
  return { ...exchange, state };
}
