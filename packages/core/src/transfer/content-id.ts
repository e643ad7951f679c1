const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

function avalanche(bits: number): number {
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

const hex16 = (bits: number): string => HEX_BYTES[(bits >>> 8) & 255] + HEX_BYTES[bits & 255];
const hex32 = (bits: number): string => hex16(bits >>> 16) + hex16(bits);

/**
 * The same UUID (version 8) for the same text, so that a solve imported twice, or on two devices, is
 * one record. Stored ids depend on it, so it must never change. It needs no secrecy, and a version 5
 * UUID's SHA-1 would take longer than the rest of an import.
 */
export function contentId(text: string): string {
  let a = 0x243f6a88;
  let b = 0x13198a2e;
  let c = 0x299f31d0;
  let d = 0x452821e6;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    a = Math.imul(a ^ code, 0x2c1b3c6d) ^ (d >>> 15);
    b = Math.imul(b ^ code, 0x297a2d39) ^ (a >>> 14);
    c = Math.imul(c ^ code, 0x5bd1e995) ^ (b >>> 13);
    d = Math.imul(d ^ code, 0x27d4eb2f) ^ (c >>> 16);
  }
  a = avalanche(a + d);
  b = avalanche(b + a);
  c = avalanche(c + b);
  d = avalanche(d + c);
  const version = hex16((b & 0x0fff) | 0x8000);
  const variant = hex16(((c >>> 16) & 0x3fff) | 0x8000);
  return [hex32(a), hex16(b >>> 16), version, variant, hex16(c) + hex32(d)].join('-');
}
