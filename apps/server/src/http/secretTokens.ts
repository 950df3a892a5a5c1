import { createHash, randomBytes } from 'node:crypto';

export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices, because the input is random and not chosen by a person. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
