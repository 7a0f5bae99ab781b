import { generateUuid } from '@Services/Native/generateUuid';
import { getRandomValues } from 'expo-crypto';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

it('builds a version 4 UUID from the random bytes of expo-crypto', () => {
  jest.mocked(getRandomValues).mockReturnValue(new Uint8Array(16).fill(0xff));
  expect(generateUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
