import { randomUUID } from 'node:crypto';

import { plainJpeg } from './test-server';
import { latestCode } from '../support/codes';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Calls `task(index)` `taskCount` times without waiting between calls. */
export function runConcurrently(taskCount, task) {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => task(index)));
}

/** Returns the number of responses for each HTTP status, such as `{ 200: 30, 429: 30 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Returns the body of a GET request that must succeed. */
export async function getJson(user, path) {
  const response = await user.http.get(path).expect(200);
  return response.body;
}

/** Requests a code for `email` and returns the response to signing in with it. */
export async function signInByEmail(server, email) {
  await server.http.post('/auth/code').send({ email }).expect(204);
  return server.http.post('/auth/sign-in').send({ email, code: latestCode(server.inbox) });
}

/** Returns the response to `POST /uploads`. `photo` defaults to a valid JPEG. */
export async function postUpload(user, { photo, ...fields }) {
  const file = photo ?? (await plainJpeg());
  return user.http
    .post('/uploads')
    .field(fields)
    .attach('photo', file, { filename: 'map.jpg', contentType: 'image/jpeg' });
}

/** Like `postUpload`, but returns the upload and throws unless it was accepted. */
export async function createUpload(user, input) {
  const { status, body } = await postUpload(user, input);
  if (status !== 201) throw new Error(`POST /uploads returned ${status}: ${body.error?.message}`);
  return body;
}
