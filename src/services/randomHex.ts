import type { Crypto } from '@/platform/types';

export function createRandomHex(crypto: Crypto, byteCount: number): string {
  return Array.from(crypto.getRandomBytes(byteCount), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
