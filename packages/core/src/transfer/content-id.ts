const HEX_CODES = Array.from('0123456789abcdef', (digit) => digit.charCodeAt(0));
// Where each hex digit goes in a UUID. The codes are reused, since 100,000 ids are made in a row.
const UUID_CODES = Array.from('00000000-0000-0000-0000-000000000000', (mark) => mark.charCodeAt(0));
const DIGIT_PLACES = UUID_CODES.flatMap((code, place) => (code === HEX_CODES[0] ? place : []));

function avalanche(bits: number): number {
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

function writeDigits(bits: number, first: number): void {
  for (let digit = 0; digit < 8; digit++) {
    UUID_CODES[DIGIT_PLACES[first + digit]] = HEX_CODES[(bits >>> (28 - 4 * digit)) & 15];
  }
}

/**
 * The same UUID (version 8) for the same text and whole numbers, so that a solve imported twice, or
 * on two devices, is one record. Stored ids depend on it, so it must never change. It needs no
 * secrecy, and a version 5 UUID's SHA-1 would take longer than the rest of an import.
 */
export function contentId(text: string, first = 0, second = 0): string {
  let a = avalanche(0x243f6a88 ^ first);
  let b = avalanche(0x13198a2e ^ (first / 2 ** 32));
  let c = avalanche(0x299f31d0 ^ second);
  let d = avalanche(0x452821e6 ^ text.length);
  const last = text.length - 1;
  for (let index = 0; index <= last; index += 2) {
    const pair = text.charCodeAt(index) | (index < last ? text.charCodeAt(index + 1) << 16 : 0);
    a = Math.imul(a ^ pair, 0x2c1b3c6d) ^ (d >>> 15);
    b = Math.imul(b ^ pair, 0x297a2d39) ^ (a >>> 14);
    c = Math.imul(c ^ pair, 0x5bd1e995) ^ (b >>> 13);
    d = Math.imul(d ^ pair, 0x27d4eb2f) ^ (c >>> 16);
  }
  a = avalanche(a + avalanche(d + avalanche(c + b)));
  b = avalanche(b + a);
  c = avalanche(c + b);
  d = avalanche(d + c);
  writeDigits(a, 0);
  writeDigits((b & ~0xf000) | 0x8000, 8);
  writeDigits((c >>> 2) | (1 << 31), 16);
  writeDigits(d, 24);
  return String.fromCharCode.apply(null, UUID_CODES);
}
