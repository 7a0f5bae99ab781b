import type { FileExchange } from '@Services/FileExchange';
import type { FilePath } from '@Services/FileStorage';
import { strToU8 } from 'fflate';
import { captureRef } from 'react-native-view-shot';

import type { MemoryFiles } from '../test/fakes/createMemoryFiles';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downscaleImage(file: File, maxSidePx: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 });
}

/** Picks with the browser's file dialog and shares by downloading. */
export function createBrowserFileExchange(files: MemoryFiles): FileExchange {
  const writeBlob = async (path: FilePath, blob: Blob) =>
    files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  return {
    async pickImage(targetPath, maxSidePx) {
      const file = await chooseFile('image/*');
      if (file) await writeBlob(targetPath, await downscaleImage(file, maxSidePx));
      return file !== null;
    },
    async pickDocument(targetPath) {
      const file = await chooseFile('');
      if (file) await writeBlob(targetPath, file);
      return file?.name ?? null;
    },
    async captureView(viewRef, targetPath) {
      files.writeBytes(
        targetPath,
        strToU8(atob(await captureRef(viewRef, { format: 'png', result: 'base64' })), true),
      );
    },
    async shareFile(path, type) {
      const href = URL.createObjectURL(new Blob([new Uint8Array(files.getBytes(path))], { type }));
      Object.assign(document.createElement('a'), {
        href,
        download: path.split('/').at(-1),
      }).click();
      return true;
    },
  };
}
