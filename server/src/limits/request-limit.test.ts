import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer({ options: { requestsPerMinute: 3 } });
afterAll(server.stop);

test("a user's requests are capped across their phones, images aside", async () => {
  const phone = await server.addUser({ email: 'busy@example.com' });
  const tablet = await server.addUser({ email: 'busy@example.com' });
  const colleague = await server.addUser();
  const map = await server.addMap(await server.addProperty());

  for (let sent = 0; sent < 3; sent++) await phone.http.get('/account').expect(200);

  const { body } = await tablet.http.get('/account').expect(429).expect('Retry-After', /^\d+$/);
  expect(body.error.code).toBe('too_many_requests');
  await phone.http.get(map.urls.thumb).expect(200);
  await colleague.http.get('/account').expect(200);
});

test('counting a request waits for no disk', async () => {
  const { rows } = await server.db.execute(
    "select relpersistence from pg_class where relname = 'request_counts'",
  );
  expect(rows).toEqual([{ relpersistence: 'u' }]);
});
