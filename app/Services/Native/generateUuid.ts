import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function generateUuid(): string {
  // Hermes has no global `crypto`, which is the default random source of uuid.
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
