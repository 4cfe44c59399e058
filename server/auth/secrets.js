import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Argon2 shares Node's four threads with file writes, which a rush of sign-ins must not starve.
const inTurn = pLimit(2);

export const newSecret = () => randomBytes(24).toString('base64url');

/** For random secrets, which need no slow hash. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

export const sameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(hashSecret(a)), Buffer.from(hashSecret(b)));

// Keyboards differ in how they encode an accent.
const normalised = (password) => password.normalize('NFC');

export const hashPassword = (password) => inTurn(() => hash(normalised(password)));

/** Takes as long without a hash as with one, so that timing does not show who has an account. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return inTurn(() => verify(passwordHash, normalised(password)));
  await hashPassword(password);
  return false;
}
