import { sessions } from '@whichdoor/server/db/schema/accounts';
import { lookupLogs } from '@whichdoor/server/db/schema/residents';
import supertest from 'supertest';

import { MODERATOR_EMAIL } from '../../../dev/demo/logins';
import { findPropertyId } from '../../../dev/demo/properties';
import { createUpload, getJson, runConcurrently } from '../../server/requests';
import { createSession } from '../harness/device';

// Each `propertyKey` names a property in dev/demo/properties.ts.

/** Replaces a `{propertyKey}` placeholder in `path` with the id of that property. */
export async function resolvePath(server, path) {
  const [placeholder, propertyKey] = path.match(/\{(\w+)\}/) ?? [];
  if (!placeholder) return path;
  return path.replace(placeholder, await findPropertyId(server.context, propertyKey));
}

/** Signs in as `email` outside the browser. The result is a `user` for test/server/requests.ts. */
export async function createApiUser(server, email) {
  const { token, user } = await createSession(server, email);
  return { ...user, http: supertest.agent(server.apiUrl).auth(token, { type: 'bearer' }) };
}

export async function fetchJson(server, email, path) {
  return getJson(await createApiUser(server, email), await resolvePath(server, path));
}

export function fetchProperty(server, propertyKey) {
  return fetchJson(server, MODERATOR_EMAIL, `/properties/{${propertyKey}}`);
}

export async function hideProperty(server, propertyKey) {
  const moderator = await createApiUser(server, MODERATOR_EMAIL);
  const path = await resolvePath(server, `/properties/{${propertyKey}}`);
  await moderator.http.patch(path).send({ status: 'hidden' }).expect(200);
}

export async function addSurvey(server, email, propertyKey) {
  const user = await createApiUser(server, email);
  const propertyId = await findPropertyId(server.context, propertyKey);
  const survey = { propertyId, answers: [4, 4, 4, 4, 4, 4] };
  await user.http.post('/surveys').send(survey).expect(200);
}

export async function addUploads(server, email, propertyKey, uploadCount) {
  const user = await createApiUser(server, email);
  const propertyId = await findPropertyId(server.context, propertyKey);
  return runConcurrently(uploadCount, () => createUpload(user, { propertyId }));
}

export async function approveUpload(server, uploadId) {
  const moderator = await createApiUser(server, MODERATOR_EMAIL);
  const { propertyId } = await getJson(moderator, `/uploads/${uploadId}`);
  await moderator.http.post(`/uploads/${uploadId}/approve`).send({ propertyId }).expect(200);
}

export async function rejectUpload(server, uploadId) {
  const moderator = await createApiUser(server, MODERATOR_EMAIL);
  const rejection = { reason: 'Too blurry to read' };
  await moderator.http.post(`/uploads/${uploadId}/reject`).send(rejection).expect(200);
}

export async function consumeLookups(server, email, lookupCount) {
  const user = await createApiUser(server, email);
  await runConcurrently(lookupCount, () => user.http.get('/resident/UNKNOWN1').expect(404));
}

export function countLookups(server) {
  return server.context.db.$count(lookupLogs);
}

export async function deleteAllSessions(server) {
  await server.context.db.delete(sessions);
}
