import { randomInt } from 'node:crypto';
import { PICKUP_CODE_LENGTH } from '../../core/limits';

// No look-alikes (0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V), and no vowels, so no code spells a word.
const ALPHABET = '3479CFHJKMNPRTWXY';

export function generatePickupCode(): string {
  return Array.from({ length: PICKUP_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}
