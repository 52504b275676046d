import type { Response } from 'supertest';
import { expect } from 'vitest';

import type { ErrorCode } from '../../src/http/apiError.js';

export function expectError(
  response: Response,
  status: number,
  code: ErrorCode,
  messagePart = '',
): void {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.stringContaining(messagePart) } },
  });
}
