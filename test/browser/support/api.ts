import supertest from 'supertest';

import { createSession } from '../harness/device';

/** Signs in as `email` outside the browser. The result is a `user` for test/server/requests.ts. */
export async function createApiUser(server, email) {
  const { token, user } = await createSession(server, email);
  return { ...user, http: supertest.agent(server.apiUrl).auth(token, { type: 'bearer' }) };
}
