import type { FileExchange } from '@Services/FileExchange';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { deleteIfExists, prepareTargetFile, resolveFile } from './containerFiles';

const JPEG_QUALITY = 0.8;

/** Returns a temporary file. */
async function convertToJpeg(imageUri: string, maxSidePx: number): Promise<File> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    // The picker's dimensions can be 0, so the decoded image is measured.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
      image = await context.renderAsync();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    context.release();
  }
}

export const deviceFileExchange: FileExchange = {
  async pickImage(targetPath, maxSidePx) {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (result.canceled) return false;
    const cachedCopy = new File(result.assets[0].uri);
    try {
      const jpeg = await convertToJpeg(cachedCopy.uri, maxSidePx);
      await jpeg.move(prepareTargetFile(targetPath));
      return true;
    } finally {
      deleteIfExists(cachedCopy);
    }
  },

  async pickDocument(targetPath) {
    // No MIME type filter: file providers label zip and JSON files inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    await new File(uri).move(prepareTargetFile(targetPath));
    return name;
  },

  async captureView(viewRef, targetPath) {
    const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    try {
      // Android returns a URI and iOS a path.
      const uri = location.startsWith('file://') ? location : `file://${location}`;
      await new File(uri).copy(prepareTargetFile(targetPath));
    } finally {
      releaseCapture(location);
    }
  },

  async shareFile(path, mimeType) {
    const url = resolveFile(path).uri;
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
    return success;
  },
};
