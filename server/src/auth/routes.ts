import { signInAddressSchema, signInCodeSchema } from '@whichdoor/core/api/auth';
import { parseInput } from '@whichdoor/core/api/errors';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { requestCode, signIn } from './service';
import { networkOf } from '../http/network';

export function signInRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const address = parseInput(signInAddressSchema, request.body);
    await requestCode(context, { address, network: networkOf(request) });
    response.sendStatus(204);
  });

  router.post('/auth/sign-in', async (request, response) => {
    const address = parseInput(signInAddressSchema, request.body);
    const { code } = parseInput(signInCodeSchema, request.body);
    response.json(await signIn(context, { address, network: networkOf(request) }, code));
  });

  return router;
}
