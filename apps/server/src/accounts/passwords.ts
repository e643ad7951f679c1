import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The library's default algorithm is argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COST);
}

/** With no stored hash it does the same work, so that the time taken doesn't reveal an unknown name. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
  if (stored !== undefined) return verify(stored, password.normalize('NFKC'));
  await hashPassword(randomUUID());
  return false;
}
