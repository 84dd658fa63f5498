import type { User } from '@whichdoor/core/api/auth';
import { refusal } from '@whichdoor/core/api/refusals';
import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { prepareFindCaller, type Caller } from './sessions';
import { suspendedRefusal } from './suspensions';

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

export function requireSession(context: ServerContext): RequestHandler {
  const findCaller = prepareFindCaller(context);
  return async (request, response, next) => {
    const token = bearerToken(request);
    const caller = token ? await findCaller(token) : null;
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
