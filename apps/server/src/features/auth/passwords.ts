import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they send å as one code point or two.
const PASSWORD_NORMALIZATION_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(PASSWORD_NORMALIZATION_FORM));
}

export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize(PASSWORD_NORMALIZATION_FORM));
  // The same work as a verification, so that the response time doesn't reveal which accounts exist.
  await hashPassword(password);
  return false;
}
