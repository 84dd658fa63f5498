import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { createUpload, getJson, postUpload } from '@whichdoor/test/server/requests';
import { sendRouteRequest } from '@whichdoor/test/server/route-request';
import { ROUTE_SPECS } from '@whichdoor/test/server/route-specs';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const SERVICE_KEY = 'service-key-of-at-least-32-characters';

const server = await startTestServer({ options: { residentServiceKey: SERVICE_KEY } });
afterAll(server.stop);

const freeUser = await server.addUser({ pro: false });
const proUser = await server.addUser();
const moderator = await server.addUser({ role: 'moderator' });
const suspendedModerator = await server.addUser({ role: 'moderator' });
await runAccountCommand(server, 'suspend', suspendedModerator.authSubject);

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

/** Sends a request that is valid for a new user's data, but with `token` as its credential. */
async function sendWithToken({ route, createInput }, token) {
  const input = await createInput({ server, user: await server.addUser() });
  return sendRouteRequest(server, route, input, token);
}

test('ROUTE_SPECS lists exactly the routes that Express serves', () => {
  const specifiedRoutes = ROUTE_SPECS.map((spec) => spec.route);
  expect(listRoutes(server.app.router).sort()).toEqual(specifiedRoutes.sort());
});

describe.each([
  ['no token', undefined, 'not_signed_in', ['serviceKey', 'session', 'pro', 'moderator']],
  ['an unknown token', 'unknown', 'not_signed_in', ['serviceKey', 'session', 'pro', 'moderator']],
  ['the service key', SERVICE_KEY, 'not_signed_in', ['session', 'pro', 'moderator']],
  ['a user without Pro', freeUser.token, 'pro_required', ['pro', 'moderator']],
  ['a user without the role', proUser.token, 'forbidden', ['moderator']],
  ['a moderator', moderator.token, 'not_signed_in', ['serviceKey']],
  ['a suspended moderator', suspendedModerator.token, 'suspended', ['pro', 'moderator']],
])('%s', (_caller, token, expectedCode, deniedAccessLevels) => {
  const deniedSpecs = ROUTE_SPECS.filter((spec) => deniedAccessLevels.includes(spec.access));

  test.each(deniedSpecs)(`gets ${expectedCode} from $route`, async (spec) => {
    const { body } = await sendWithToken(spec, token);
    expect(body).toEqual({ error: { code: expectedCode, message: expect.any(String) } });
  });
});

describe("another user's data", () => {
  const privateReadSpecs = ROUTE_SPECS.filter(({ route }) =>
    /^GET \/(notes|uploads)\/:/.test(route),
  );

  test.each(privateReadSpecs)('is not found at $route', async (spec) => {
    expect(await sendWithToken(spec, proUser.token)).toMatchObject({ status: 404 });
  });

  async function addOwnerWithData() {
    const owner = await server.addUser();
    const propertyId = await server.addProperty();
    const note = { text: 'Side gate', updatedAt: '2025-01-01T00:00:00Z' };
    await owner.http.put(`/notes/${propertyId}`).send(note).expect(200);
    await owner.http.put(`/favorites/${propertyId}`).send({ lastOpenedAt: note.updatedAt });
    return { owner, propertyId, upload: await createUpload(owner, { propertyId }) };
  }

  test.each(['/notes', '/favorites', '/uploads'])('is not listed by GET %s', async (path) => {
    await addOwnerWithData();
    expect(await getJson(await server.addUser(), path)).toEqual({ items: [] });
  });

  test.each([
    ['put', '/notes'],
    ['delete', '/notes'],
    ['put', '/favorites'],
    ['delete', '/favorites'],
  ])('is not changed by %s %s/:propertyId, even with its userId', async (method, path) => {
    const { owner, propertyId } = await addOwnerWithData();
    const pageBefore = await getJson(owner, path);

    const body = { userId: owner.id, text: 'Overwritten', updatedAt: server.clock.now() };
    const response = await proUser.http[method](`${path}/${propertyId}`).send(body);

    expect(response.ok).toBe(true);
    expect(await getJson(owner, path)).toEqual(pageBefore);
  });

  test('is not returned for an upload that reuses its id', async () => {
    const { propertyId, upload } = await addOwnerWithData();
    expect(await postUpload(proUser, { id: upload.id, propertyId })).toMatchObject({ status: 409 });
  });
});
