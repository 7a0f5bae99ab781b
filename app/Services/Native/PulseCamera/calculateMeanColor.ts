import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import type { Frame } from 'react-native-vision-camera';

const BYTES_PER_PIXEL = 4;
/** Samples about 8,500 pixels of a VGA frame, to keep up with the frame rate. */
const PIXEL_STRIDE = 6;

export function calculateMeanColor(frame: Frame): Omit<PulseFrame, 'timestampMs'> {
  'worklet';
  const { width, height, bytesPerRow, pixelFormat } = frame;
  if (pixelFormat !== 'rgb-bgra-8-bit' && pixelFormat !== 'rgb-rgba-8-bit') {
    throw new Error(`Unsupported pixelFormat: ${pixelFormat}`);
  }
  const redOffset = pixelFormat === 'rgb-bgra-8-bit' ? 2 : 0;
  const blueOffset = 2 - redOffset;
  const bytes = new Uint8Array(frame.getPixelBuffer());

  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let pixelCount = 0;
  for (let y = 0; y < height; y += PIXEL_STRIDE) {
    for (let x = 0; x < width; x += PIXEL_STRIDE) {
      const index = y * bytesPerRow + x * BYTES_PER_PIXEL;
      redSum += bytes[index + redOffset];
      greenSum += bytes[index + 1];
      blueSum += bytes[index + blueOffset];
      pixelCount += 1;
    }
  }
  return { red: redSum / pixelCount, green: greenSum / pixelCount, blue: blueSum / pixelCount };
}
