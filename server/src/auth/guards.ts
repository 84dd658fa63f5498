import type { User } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { findCaller, type Caller } from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    caller: Caller;
  }
}

export function bearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/** For routes behind `requireSession`. */
export function signedInUser(response: Response): User {
  return response.locals.caller.user;
}

export function requireSession({ db, clock }: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = bearerToken(request);
    const caller = token ? await findCaller(db, token, clock.now()) : null;
    if (!caller) throw new ApiError('not_signed_in', 'Sign in to continue.');
    response.locals.caller = caller;
    next();
  };
}

export const requirePro: RequestHandler = (_request, response, next) => {
  if (!response.locals.caller.hasPro)
    {throw new ApiError('pro_required', 'This needs Whichdoor Pro.');}
  next();
};

export const requireModerator: RequestHandler = (_request, response, next) => {
  if (signedInUser(response).role !== 'moderator') {
    throw new ApiError('forbidden', 'Only moderators can do this.');
  }
  next();
};
