import { createHash, randomBytes, randomInt } from 'node:crypto';

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function hashCode(email: string, code: string): Buffer {
  return hashToken(`${email}:${code}`);
}
