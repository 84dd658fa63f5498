import { queryRows } from '@whichdoor/test/server/inspection';
import { getJson, runConcurrently } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, describe, expect, test } from 'vitest';

import { asUser } from '../auth/as-user';

const INSUFFICIENT_PRIVILEGE = '42501';

const server = await startTestServer();
afterAll(server.stop);

const propertyId = await server.addProperty();
const owner = await server.addUser();
const otherUser = await server.addUser();
await owner.http.put(`/favorites/${propertyId}`).expect(204);
await owner.http
  .put(`/notes/${propertyId}`)
  .send({ text: 'Use the side gate', updatedAt: server.clock.now() })
  .expect(200);

function executeAs(user, statement) {
  return asUser(server.db, user.id, (transaction) => transaction.execute(statement));
}

describe.each(['notes', 'favorites'])('%s, with no WHERE clause', (tableName) => {
  // The login role is a superuser or the table's owner. Both bypass row-level security.
  test('the login role itself can read every row', async () => {
    expect(await queryRows(server, `select * from ${tableName}`)).toHaveLength(1);
  });

  test("SELECT returns the user's own row", async () => {
    const { rows } = await executeAs(owner, `select user_id from ${tableName}`);
    expect(rows).toEqual([{ user_id: owner.id }]);
  });

  test("SELECT returns none of another user's rows", async () => {
    const { rows } = await executeAs(otherUser, `select * from ${tableName}`);
    expect(rows).toEqual([]);
  });

  test("UPDATE changes none of another user's rows", async () => {
    const statement = `update ${tableName} set user_id = '${otherUser.id}'`;
    expect(await executeAs(otherUser, statement)).toMatchObject({ rowCount: 0 });
  });

  test("DELETE removes none of another user's rows", async () => {
    expect(await executeAs(otherUser, `delete from ${tableName}`)).toMatchObject({ rowCount: 0 });
  });

  test('a row cannot be assigned to another user', async () => {
    const statement = `update ${tableName} set user_id = '${otherUser.id}'`;
    await expect(executeAs(owner, statement)).rejects.toMatchObject({
      cause: { code: INSUFFICIENT_PRIVILEGE },
    });
  });
});

test.each(['/notes', '/favorites'])("a moderator's GET %s lists no other user's", async (path) => {
  const moderator = await server.addUser({ role: 'moderator' });
  expect(await getJson(moderator, path)).toEqual({ items: [] });
});

test('concurrent requests on shared connections each see only their own user', async () => {
  const noteCounts = await runConcurrently(30, async () => {
    const pages = await Promise.all([getJson(owner, '/notes'), getJson(otherUser, '/notes')]);
    return pages.map((page) => page.items.length);
  });
  expect(noteCounts).toEqual(Array(30).fill([1, 0]));
});
