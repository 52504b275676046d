import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Returns the address trimmed and lower-cased, or null if `text` is not an e-mail address. */
export function parseEmail(text: string): string | null {
  return z.email().safeParse(text.trim().toLowerCase()).data ?? null;
}

/** Returns the code's digits from typed text, or from a pasted line of the mail. */
export function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
