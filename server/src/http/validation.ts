import type { z } from 'zod';

import { ApiError } from './apiError.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Returns one line that names each invalid field, such as `data.weightKg: Too big`. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .flatMap(expandUnionIssue)
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Replaces a union's generic "Invalid input" with the issues of its first option. */
function expandUnionIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union' || !issue.errors[0]) {
    return [issue];
  }
  return issue.errors[0].map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
}

/** Validates a request's body, query or path parameters, and throws `invalid_request`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error));
  }
  return result.data;
}
