import { deviceFileExchange } from '@Services/Native/deviceFileExchange';
import { deviceFileStorage as files } from '@Services/Native/deviceFileStorage';
import { getDocumentAsync } from 'expo-document-picker';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const TARGET_PATH = 'cache/output/target';
const MAX_SIDE_PX = 1600;

function createCachedFile(name: string, content: string): string {
  files.writeText(`cache/${name}`, content);
  return files.getUri(`cache/${name}`);
}

async function readTarget(): Promise<string> {
  return Buffer.from(await files.readBytes(TARGET_PATH)).toString();
}

function mockPickedImage(width: number, height: number) {
  const asset = { uri: createCachedFile('photo.heic', 'original'), width, height };
  const saveAsync = async () => ({ uri: createCachedFile('photo.jpg', 'jpeg'), width, height });
  const context: Partial<ImageManipulatorContext> = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync }) as ImageRef,
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as ImageManipulatorContext);
  return context;
}

afterEach(() => files.deleteDirectory('cache/output'));

describe('pickImage', () => {
  it('stores the converted JPEG', async () => {
    mockPickedImage(800, 600);
    expect(await deviceFileExchange.pickImage(TARGET_PATH, MAX_SIDE_PX)).toBe(true);
    expect(await readTarget()).toBe('jpeg');
  });

  it.each([
    [4000, 3000, { width: MAX_SIDE_PX }],
    [3000, 4000, { height: MAX_SIDE_PX }],
  ])('limits the longer side of a %i × %i image', async (width, height, expected) => {
    const context = mockPickedImage(width, height);
    await deviceFileExchange.pickImage(TARGET_PATH, MAX_SIDE_PX);
    expect(context.resize).toHaveBeenCalledWith(expected);
  });

  it('does not enlarge a small image', async () => {
    const context = mockPickedImage(800, 600);
    await deviceFileExchange.pickImage(TARGET_PATH, MAX_SIDE_PX);
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('deletes the cached copy of the original', async () => {
    mockPickedImage(800, 600);
    await deviceFileExchange.pickImage(TARGET_PATH, MAX_SIDE_PX);
    expect(files.getSizeBytes('cache/photo.heic')).toBeNull();
  });

  it('resolves with false when cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFileExchange.pickImage(TARGET_PATH, MAX_SIDE_PX)).toBe(false);
  });
});

describe('pickDocument', () => {
  it('stores the file and resolves with its original name', async () => {
    const asset = { uri: createCachedFile('copy', 'archive'), name: 'export.zip', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await deviceFileExchange.pickDocument(TARGET_PATH)).toBe('export.zip');
    expect(await readTarget()).toBe('archive');
  });

  it('resolves with null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFileExchange.pickDocument(TARGET_PATH)).toBeNull();
  });
});

describe('captureView', () => {
  it.each(['/mock/cache/capture.png', 'file:///mock/cache/capture.png'])(
    'copies the capture from %s',
    async (location) => {
      createCachedFile('capture.png', 'png');
      jest.mocked(captureRef).mockResolvedValue(location);
      await deviceFileExchange.captureView({ current: null }, TARGET_PATH);
      expect(await readTarget()).toBe('png');
    },
  );
});

describe('shareFile', () => {
  it('opens the share sheet with the file URI and MIME type', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
    await deviceFileExchange.shareFile('cache/review.png', 'image/png');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///mock/cache/review.png',
      type: 'image/png',
      failOnCancel: false,
    });
  });

  it('resolves with false when dismissed', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({ success: false, dismissedAction: true, message: '' });
    expect(await deviceFileExchange.shareFile('cache/review.png', 'image/png')).toBe(false);
  });
});
