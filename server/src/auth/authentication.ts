import type { NextFunction, Request, Response } from 'express';
import type { Pool } from 'pg';

import { ApiError } from '../http/apiError.js';
import { type AuthenticatedUser, findUserByToken } from './queries.js';
import { hashToken } from './secrets.js';

/** The response of a handler that runs after `requireUser`. */
export type AuthenticatedResponse = Response<unknown, { user: AuthenticatedUser }>;

type AuthenticationHandler = (
  request: Request,
  response: AuthenticatedResponse,
  next: NextFunction,
) => Promise<void>;

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthorized', 'The Authorization header must hold a Bearer token');
  }
  return token;
}

/** Returns middleware that sets `response.locals.user` or throws `unauthorized`. */
export function requireUser(pool: Pool): AuthenticationHandler {
  return async (request, response, next) => {
    const user = await findUserByToken(pool, hashToken(getBearerToken(request)));
    if (!user) {
      throw new ApiError('unauthorized', 'The Bearer token is unknown or revoked');
    }
    response.locals.user = user;
    next();
  };
}
