import type { User } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import { refusal } from '@whichdoor/core/api/refusals';
import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { isSameSecret } from './hashing';
import { findCaller, type Caller } from './sessions';
import { suspendedRefusal } from './suspensions';

declare module 'express-serve-static-core' {
  interface Locals {
    caller: Caller;
  }
}

function bearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/** For routes behind `requireSession`. */
export function signedInUser(response: Response): User {
  return response.locals.caller.user;
}

export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = bearerToken(request);
    const caller = token ? await findCaller(context, token) : null;
    if (!caller) throw refusal('notSignedIn');
    response.locals.caller = caller;
    next();
  };
}

export function refuseSuspended({ options }: ServerContext): RequestHandler {
  return (_request, response, next) => {
    if (response.locals.caller.isSuspended) throw suspendedRefusal(options.supportEmail);
    next();
  };
}

export const requirePro: RequestHandler = (_request, response, next) => {
  if (!response.locals.caller.hasPro) throw refusal('proRequired');
  next();
};

export const requireModerator: RequestHandler = (_request, response, next) => {
  if (signedInUser(response).role !== 'moderator') throw refusal('moderatorsOnly');
  next();
};

/** With no key set, it lets nobody in. */
export function requireServiceKey(key: string | undefined): RequestHandler {
  return (request, _response, next) => {
    if (!key || !isSameSecret(bearerToken(request) ?? '', key)) {
      throw new ApiError('not_signed_in', 'This needs the service key.');
    }
    next();
  };
}
