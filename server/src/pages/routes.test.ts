import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { changeProperty } from '../properties/catalogue';

const REQUESTS_PER_MINUTE = 5;

let server;
beforeEach(async () => {
  server = await startTestServer({ options: { requestsPerMinute: REQUESTS_PER_MINUTE } });
});
afterEach(() => server.stop());

async function addMappedProperty(details) {
  const propertyId = await server.addProperty(details);
  await server.addMap(propertyId);
  return propertyId;
}

async function getPageHtml(path, query = {}) {
  const { text } = await server.http.get(path).query(query).expect('Content-Type', /html/);
  return text;
}

async function getPageText(path, query) {
  const html = await getPageHtml(path, query);
  return html.replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('the coverage counts', () => {
  test('are grouped by state and city, however those are written', async () => {
    await addMappedProperty({ city: 'Austin', region: 'TX' });
    await addMappedProperty({ city: 'Austin', region: 'TX' });
    await addMappedProperty({ city: 'AUSTIN', region: 'Texas' });
    await addMappedProperty({ city: 'Waco', region: 'tx' });
    await addMappedProperty({ city: 'Fresno', region: 'CA' });

    expect(await getPageText('/coverage')).toContain(
      '5 properties have a map By state and city California 1 Fresno 1 Texas 4 Austin 3 Waco 1',
    );
  });

  test('count a property with two maps once', async () => {
    await server.addMap(await addMappedProperty());
    expect(await getPageText('/coverage')).toContain('1 property has a map');
  });

  test('exclude unmapped and hidden properties', async () => {
    await server.addProperty();
    await changeProperty(server.db, await addMappedProperty(), { status: 'hidden' }, new Date());

    expect(await getPageText('/coverage')).toContain('No maps yet');
  });
});

describe('the coverage search', () => {
  test('shows whether each result has a map', async () => {
    await addMappedProperty({ name: 'Oak Ridge North', street: '1 Elm St' });
    await server.addProperty({ name: 'Oak Ridge South', street: '2 Elm St' });

    const pageText = await getPageText('/coverage', { q: 'oak ridge' });
    expect(pageText).toContain('Oak Ridge North 1 Elm St, Austin, TX Map available');
    expect(pageText).toContain('Oak Ridge South 2 Elm St, Austin, TX No map yet');
  });

  test('says when nothing matches', async () => {
    expect(await getPageText('/coverage', { q: 'juniper' })).toContain('Nothing matches “juniper”');
  });

  test('contains no map URL', async () => {
    await addMappedProperty({ name: 'Oak Ridge' });
    expect(await getPageHtml('/coverage', { q: 'oak ridge' })).not.toContain('/maps/');
  });

  test('escapes property names', async () => {
    await addMappedProperty({ name: 'Oak Ridge <b>' });
    expect(await getPageHtml('/coverage', { q: 'oak ridge' })).toContain('Oak Ridge &lt;b&gt;');
  });

  test.each(['"><b>', '"><b>\0'])('escapes the query %j', async (q) => {
    const html = await getPageHtml('/coverage', { q });
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;');
    expect(html).not.toContain('<b>');
  });

  test('is rate-limited', async () => {
    for (let index = 0; index < REQUESTS_PER_MINUTE; index++) {
      await server.http.get('/coverage?q=oak').expect(200);
    }
    await server.http.get('/coverage?q=oak').expect(429).expect('Content-Type', /html/);
  });
});

test('the privacy page renders every configured value', async () => {
  const pageText = await getPageText('/privacy');
  expect(pageText).toContain('unused for 90 days');
  expect(pageText).toContain('30 days for your purchase');
  expect(pageText).toContain('write to support@example.com');
  expect(pageText).toContain('Upload only site maps');
});

test('responses have security headers', async () => {
  const { headers } = await server.http.get('/privacy');
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});
