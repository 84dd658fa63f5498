import { createLocalSearch } from '@whichdoor/core/search/local';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, describe, expect, test } from 'vitest';

import { addProperties } from '../properties/catalogue';

const AUSTIN = { city: 'Austin', region: 'TX', postalCode: '78745', lat: 30.2, lng: -97.8 };
const BAY = { city: 'San Francisco', region: 'CA', postalCode: '94115', lat: 37.78, lng: -122.43 };
const ST_LOUIS = { city: 'Saint Louis', region: 'MO', postalCode: '63108', lat: 38.6, lng: -90.3 };
const PORTLAND = { city: 'Portland', region: 'OR', postalCode: '97233', lat: 45.5, lng: -122.5 };

const PRINCE_HALL = 'Prince Hall Apartments';
const OAK_RIDGE = 'Oak Ridge Apartments';

const CATALOGUE = [
  [PRINCE_HALL, '1170 McAllister St', BAY],
  [OAK_RIDGE, '1200 N Lamar Blvd Apt 1', AUSTIN],
  ['Oak Ridge II', '1300 N Lamar Blvd', AUSTIN],
  ['Park Place', '40 Vine St', AUSTIN],
  ['The Village', '7 Elm Ct', AUSTIN],
  ['Austin Apartments', '900 Congress Ave', AUSTIN],
  ['Westwood Lofts', '405 W 21st St', AUSTIN],
  ['Greenbrier', '88 Pecan Dr', AUSTIN],
  ['Greenbriar Manor', '92 Pecan Dr', PORTLAND],
  ["ST. MARY'S TWRS", '4399 Martin Luther King Jr Dr', ST_LOUIS],
  ['Pine Grove/aka Skyline View', '19100 E Burnside St', PORTLAND],
  ['John P. Renna House', '12055 Queens Blvd NW', PORTLAND],
  ['Peñasco Court', '15 Calle Luna', AUSTIN],
  ['桜ハイツ', '3 Post St', BAY],
].map(([name, street, place]) => ({ name, street, ...place }));

const server = await startTestServer();
afterAll(server.stop);
await addProperties(server.db, CATALOGUE, server.clock.now());
const driver = await server.addUser();

async function searchOnline(q, { lat, lng } = {}) {
  const { body } = await driver.http.get('/properties').query({ q, lat, lng }).expect(200);
  return body.items;
}

describe.each([
  ['online', searchOnline],
  ['offline', createLocalSearch(CATALOGUE)],
])('%s', (_where, search) => {
  async function fullMatches(text, position) {
    const results = await search(text, position);
    return results.filter(({ match }) => match === 'full').map(({ name }) => name);
  }

  test.each([
    ['1170 McAllister Street Apt 204, San Francisco, CA 94115', PRINCE_HALL],
    ['prince hal apts san fran', PRINCE_HALL],
    ['princehall', PRINCE_HALL],
    ['rpince hall apartmnets', PRINCE_HALL],
    ['1170 Mc Allister', PRINCE_HALL],
    ['1170 mcalister st', PRINCE_HALL],
    ['1170-B McAllister St', PRINCE_HALL],
    ['1170-1180 McAllister St', PRINCE_HALL],
    ['mcallister street', PRINCE_HALL],
    ['eleven seventy mcallister street san francisco california', PRINCE_HALL],
    ['ANA DIAZ\r\n(415) 555-0142\r\n1170 MCALLISTER ST #4\r\nSF CA 94115-1234', PRINCE_HALL],
    ['deliver to Ana at 1170 McAllister St, gate code 4471, leave at front door', PRINCE_HALL],
    ["hi it's Ana, I live at Prince Hall, call when you get here", PRINCE_HALL],
    ['https://maps.example.com/?q=1170+McAllister+St%2C+San+Francisco', PRINCE_HALL],
    ['oak ridge 2', 'Oak Ridge II'],
    ['oak ridge apartments #1204', OAK_RIDGE],
    ['1200 lamar', OAK_RIDGE],
    ['1200 Lamar Boulevard North, Austin', OAK_RIDGE],
    ['Oak Ridge Apartments, 15 Side St, Austin TX', OAK_RIDGE],
    ['four oh five west twenty-first street', 'Westwood Lofts'],
    ['west wood', 'Westwood Lofts'],
    ['saint marys towers st louis', "ST. MARY'S TWRS"],
    ['4399 MLK Drive', "ST. MARY'S TWRS"],
    ['skyline view apt 3', 'Pine Grove/aka Skyline View'],
    ['john renna house', 'John P. Renna House'],
    ['renna', 'John P. Renna House'],
    ['120-55 Queens Blvd. N.W.', 'John P. Renna House'],
    ['penasco', 'Peñasco Court'],
    ['桜ハ', '桜ハイツ'],
    ['63108', "ST. MARY'S TWRS"],
    ['st. louis, missouri', "ST. MARY'S TWRS"],
  ])('%j is a full match for %s alone', async (text, name) => {
    expect(await fullMatches(text)).toEqual([name]);
  });

  test.each([
    ['1174 McAllister St, San Francisco', PRINCE_HALL],
    ['1170 McAllister Ave, San Francisco', PRINCE_HALL],
    ['1170 McAllister St, Fresno', PRINCE_HALL],
    ['1170 McAllister St 93650', PRINCE_HALL],
    ['1170 McAllister St, South San Francisco', PRINCE_HALL],
    ['1200 S Lamar Blvd, Austin, TX 78745', OAK_RIDGE],
    ['19100 E Burnside St, Portland, ME', 'Pine Grove/aka Skyline View'],
    ['7 Elm Grove Rd, Austin', 'The Village'],
    ['40 Pine St, Austin', 'Park Place'],
    ['500 Park Place, Austin', 'Park Place'],
    ['Sunset Park Place', 'Park Place'],
    ['Village on the Lake', 'The Village'],
    ['Prince Albert Apartments', PRINCE_HALL],
    ['Prince Apartments', PRINCE_HALL],
    ['Prince Hall Towers', PRINCE_HALL],
    ['Prince Hall Apartments III', PRINCE_HALL],
    ['Eastwood Lofts, 405 W 21st Ave', 'Westwood Lofts'],
  ])('%j is only close to %s', async (text, name) => {
    const [first] = await search(text);
    expect(first).toMatchObject({ name, match: 'close' });
  });

  test.each([
    'xqzv plorgh',
    '?!',
    "'&|:*\\",
    'apt 204',
    'please leave it at the door',
    '500 Zebra Rd, Austin, TX 78745',
  ])('%j finds nothing', async (text) => {
    expect(await search(text)).toEqual([]);
  });

  test.each([
    ['Prince Hall Apartments, San Francisco, California', PRINCE_HALL],
    ['1200 North Lamar Boulevard Apt 12, Austin, TX 78745', OAK_RIDGE],
    ['405 W 21st St Unit 9', 'Westwood Lofts'],
    ['Park Place Apartments building 4', 'Park Place'],
  ])('every keystroke of %j keeps a full match', async (text, name) => {
    for (let length = 1; length <= text.length; length += 1) {
      const typed = text.slice(0, length);
      expect(await fullMatches(typed), typed).toContain(name);
    }
  });

  test('a whole name comes before one that goes on', async () => {
    expect(await fullMatches('oak ridge')).toEqual([OAK_RIDGE, 'Oak Ridge II']);
  });

  test('a nearby name with a typo beats a far one without', async () => {
    expect(await fullMatches('greenbriar', AUSTIN)).toEqual(['Greenbrier', 'Greenbriar Manor']);
    expect(await fullMatches('greenbriar', PORTLAND)).toEqual(['Greenbriar Manor']);
  });

  test("an address in a far town is only close when the street is in the driver's", async () => {
    expect(await search('92 Pecan Dr', AUSTIN)).toMatchObject([
      { name: 'Greenbrier', match: 'close' },
      { name: 'Greenbriar Manor', match: 'close' },
    ]);
  });

  test('unknown words after an address may be a town, unless the driver is nearby', async () => {
    expect(await fullMatches('1170 McAllister St, Ana Diaz')).toEqual([]);
    expect(await fullMatches('1170 McAllister St, Ana Diaz', BAY)).toEqual([PRINCE_HALL]);
  });
});
