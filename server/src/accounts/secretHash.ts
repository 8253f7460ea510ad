import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same character in different ways, so secrets are hashed in Unicode NFKC.

/** Hashes a password or one-time code with Argon2id (19 MiB, 2 passes). */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 });
}

export function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  return verify(secretHash, secret.normalize('NFKC'));
}
