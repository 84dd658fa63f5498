import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { rejectInserts } from '@whichdoor/test/server/fault-injection';
import { queryRows } from '@whichdoor/test/server/inspection';
import { getJson, runConcurrently } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { HOUR, MINUTE } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const PROFILE = {
  resId: 'K7P2QX',
  firstName: 'Marisol',
  street: '77 Juniper Hollow',
  phone: '+15125550177',
  unitNumber: 'QZ-1204',
  buildingNumber: 'Cypress',
  gateCode: '#0412*',
  deliveryNotes: 'Leave it behind the planter',
};
const KNOWN_PATH = `/resident/${PROFILE.resId}`;
const UNKNOWN_PATH = '/resident/ZZZZ99';

const server = await startTestServer({ options: { trustedProxies: 1 } });
afterAll(server.stop);
await server.addResident(PROFILE);

let driver;
beforeEach(async () => {
  // Expires the previous test's per-network count.
  server.clock.advance(HOUR);
  driver = await server.addUser();
});

function sendLookups(user, lookupCount, path = KNOWN_PATH) {
  return runConcurrently(lookupCount, () => user.http.get(path));
}

function selectLookupLogs(user) {
  const statement = 'select res_id, found from lookup_logs where user_id = $1 order by res_id';
  return queryRows(server, statement, [user.id]);
}

describe('the response', () => {
  test('keeps floor 0', async () => {
    await server.addResident({ resId: 'FLOOR0', unitFloor: 0 });
    expect(await getJson(driver, '/resident/FLOOR0')).toMatchObject({ unitFloor: 0 });
  });

  test('ignores spaces and dashes in the ResID', async () => {
    expect(await getJson(driver, '/resident/k7p-2 qx')).toMatchObject(PROFILE);
  });

  test('forbids caching', async () => {
    const { headers } = await driver.http.get(KNOWN_PATH).expect(200);
    expect(headers['cache-control']).toBe('no-store');
    expect(headers).not.toHaveProperty('etag');
  });

  test('is identical for an inactive and an unknown ResID', async () => {
    await server.addResident({ resId: 'MOVED1', active: false });
    const otherDriver = await server.addUser();

    const inactive = await driver.http.get('/resident/MOVED1').expect(404);
    const unknown = await otherDriver.http.get(UNKNOWN_PATH).expect(404);

    expect(inactive.text).toBe(unknown.text);
    expect({ ...inactive.headers, date: null }).toEqual({ ...unknown.headers, date: null });
  });
});

describe('the lookup log', () => {
  test('records hits and misses', async () => {
    await driver.http.get(KNOWN_PATH).expect(200);
    await driver.http.get(UNKNOWN_PATH).expect(404);

    expect(await selectLookupLogs(driver)).toEqual([
      { res_id: 'K7P2QX', found: true },
      { res_id: 'ZZZZ99', found: false },
    ]);
  });

  test('must be written before the profile is returned', async () => {
    await rejectInserts(server, 'lookup_logs');
    const { text } = await driver.http.get(KNOWN_PATH).expect(500);
    expect(text).not.toContain(PROFILE.firstName);
  });

  test('is listed by the lookups command, newest first', async () => {
    const otherDriver = await server.addUser();
    const firstLookupAt = server.clock.now();
    await driver.http.get('/resident/AUDIT1').expect(404);
    await server.addResident({ resId: 'AUDIT1' });
    server.clock.advance(MINUTE);
    await otherDriver.http.get('/resident/AUDIT1').expect(200);

    expect(await runAccountCommand(server, 'lookups', 'audit1')).toEqual([
      { account: otherDriver.authSubject, at: server.clock.now(), found: true },
      { account: driver.authSubject, at: firstLookupAt, found: false },
    ]);
  });
});

describe('the hourly limit', () => {
  test('counts hits and misses together', async () => {
    await sendLookups(driver, 15, KNOWN_PATH);
    await sendLookups(driver, 14, UNKNOWN_PATH);

    await driver.http.get(KNOWN_PATH).expect(200).expect('Lookups-Left', '0');
    await driver.http.get(KNOWN_PATH).expect(429);
  });

  test('reports when the oldest lookup expires', async () => {
    const retryAt = new Date(server.clock.now().getTime() + HOUR).toISOString();
    await sendLookups(driver, 1);
    server.clock.advance(20 * MINUTE);
    await sendLookups(driver, 29);

    const { body } = await driver.http.get(KNOWN_PATH).expect(429).expect('Retry-After', '2400');
    expect(body.error).toMatchObject({ code: 'lookup_limit', retryAt });
  });

  test('releases each lookup exactly one hour after it was made', async () => {
    await sendLookups(driver, 1);
    server.clock.advance(HOUR - 1);
    await sendLookups(driver, 29);
    await driver.http.get(KNOWN_PATH).expect(429);

    server.clock.advance(1);
    await driver.http.get(KNOWN_PATH).expect(200);
    await driver.http.get(KNOWN_PATH).expect(429);
  });

  test('does not count rejected requests', async () => {
    await sendLookups(driver, 30);
    server.clock.advance(59 * MINUTE);
    await sendLookups(driver, 30);

    server.clock.advance(MINUTE);
    await driver.http.get(KNOWN_PATH).expect(200).expect('Lookups-Left', '29');
  });

  test('outlasts deleting and recreating the account', async () => {
    await sendLookups(driver, 30);
    await driver.http.delete('/account').expect(204);

    const recreatedDriver = await server.addUser({ email: driver.authSubject });
    await recreatedDriver.http.get(KNOWN_PATH).expect(429);
  });
});

describe('after 300 misses from one IP address', () => {
  beforeEach(async () => {
    for (let accountIndex = 0; accountIndex < 10; accountIndex++) {
      const account = await server.addUser();
      account.http.set('X-Forwarded-For', '192.0.2.1');
      await sendLookups(account, 30, UNKNOWN_PATH);
    }
  });

  test('that address is rejected even for a known ResID', async () => {
    await driver.http.get(KNOWN_PATH).set('X-Forwarded-For', '192.0.2.1').expect(429);
  });

  test('another address is unaffected', async () => {
    await driver.http.get(KNOWN_PATH).set('X-Forwarded-For', '192.0.2.2').expect(200);
  });
});

describe('the server log contains no value of the profile', () => {
  function findLoggedValues() {
    const logOutput = server.logLines.join('');
    return Object.values(PROFILE).filter((value) => logOutput.includes(value));
  }

  test('after a successful lookup', async () => {
    await driver.http.get(KNOWN_PATH).expect(200);

    await expect.poll(() => server.logLines.at(-1)).toContain('/resident/:resId');
    expect(findLoggedValues()).toEqual([]);
  });

  test('after a database error during a lookup', async () => {
    await rejectInserts(server, 'lookup_logs');
    await driver.http.get(KNOWN_PATH).expect(500);

    expect(server.logLines.join('')).toContain('injected_fault');
    expect(findLoggedValues()).toEqual([]);
  });
});
