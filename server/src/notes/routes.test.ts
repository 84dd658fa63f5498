import { queryRows } from '@whichdoor/test/server/inspection';
import { getJson, runConcurrently } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY, MINUTE } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

const notePath = `/notes/${await server.addProperty()}`;

let driver;
beforeEach(async () => {
  driver = await server.addUser();
});

function getTimestamp(offsetMs = 0) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

async function putNote(text, updatedAt = getTimestamp()) {
  const { body } = await driver.http.put(notePath).send({ text, updatedAt }).expect(200);
  return body;
}

async function deleteNote(updatedAt = getTimestamp()) {
  const { body } = await driver.http.delete(notePath).query({ updatedAt }).expect(200);
  return body;
}

describe('a tombstone', () => {
  test('is listed, so that other devices can sync the deletion', async () => {
    await putNote('Side gate');
    await deleteNote();

    const { items } = await getJson(driver, '/notes');
    expect(items).toMatchObject([{ deleted: true, text: '', updatedAt: getTimestamp() }]);
  });

  test('retains none of the text', async () => {
    await putNote('Code 7731 at the north gate');
    await deleteNote();

    expect(await server.findTablesContaining('north gate')).toEqual([]);
  });

  test('overrides an older edit even if the server never had the note', async () => {
    await deleteNote();
    await putNote('Written offline', getTimestamp(-MINUTE));

    await driver.http.get(notePath).expect(404);
  });

  test('is replaced by a newer edit', async () => {
    await deleteNote(getTimestamp(-MINUTE));
    await putNote('Written again');

    expect(await getJson(driver, notePath)).toMatchObject({ text: 'Written again' });
  });
});

describe('updatedAt', () => {
  test('of an edit is clamped to the server time', async () => {
    const note = await putNote('Fast clock', getTimestamp(3 * DAY));
    expect(note.updatedAt).toBe(getTimestamp());
  });

  test('of a deletion is clamped to the server time', async () => {
    const tombstone = await deleteNote(getTimestamp(3 * DAY));
    expect(tombstone.updatedAt).toBe(getTimestamp());
  });

  test('is compared as an instant, whatever its UTC offset', async () => {
    await putNote('Later', '2020-01-01T08:00:00-06:00');
    const note = await putNote('Earlier', '2020-01-01T13:00:00Z');
    expect(note.text).toBe('Later');
  });

  test('ties are resolved in favor of the last request', async () => {
    await putNote('First');
    expect(await putNote('Second')).toMatchObject({ text: 'Second' });
  });

  test('decides among twenty concurrent edits', async () => {
    await runConcurrently(20, (index) => putNote(`Edit ${index}`, getTimestamp(-index * MINUTE)));
    expect(await getJson(driver, notePath)).toMatchObject({ text: 'Edit 0' });
  });
});

test('the database itself rejects 2,001 characters', async () => {
  const { id } = await putNote('🚚'.repeat(2000));
  const update = queryRows(server, "update notes set text = text || 'x' where id = $1", [id]);
  await expect(update).rejects.toMatchObject({ constraint: 'notes_length' });
});
