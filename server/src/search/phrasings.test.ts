import { describeSearchModes } from '@whichdoor/test/server/search-modes';
import { expect, test } from 'vitest';

const AUSTIN = { city: 'Austin', region: 'TX', postalCode: '78745', lat: 30.2, lng: -97.8 };
const SOUTH_AUSTIN = { ...AUSTIN, lat: 30.15 };
const BAY = { city: 'San Francisco', region: 'CA', postalCode: '94115', lat: 37.78, lng: -122.43 };
const ST_LOUIS = { city: 'Saint Louis', region: 'MO', postalCode: '63108', lat: 38.6, lng: -90.3 };
const PORTLAND = { city: 'Portland', region: 'OR', postalCode: '97233', lat: 45.5, lng: -122.5 };

const PRINCE_HALL = 'Prince Hall Apartments';
const OAK_RIDGE = 'Oak Ridge Apartments';

const CATALOGUE = [
  [PRINCE_HALL, '1170 McAllister St', BAY],
  [OAK_RIDGE, '1200 N Lamar Blvd Apt 1', AUSTIN],
  ['Oak Ridge II', '1300 N Lamar Blvd', AUSTIN],
  ['Barton Crossing Phase 3', '77 Manchaca Rd', AUSTIN],
  ['Park Place', '40 Vine St', AUSTIN],
  ['Bossen Park', '61 Slaughter Ln', SOUTH_AUSTIN],
  ['Nueces Flats', '18 Rainey St', AUSTIN],
  ['Skyhouse', '25 Rainey St', AUSTIN],
  ['Lofts North', '22 North St', AUSTIN],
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
].map(([name, street, locality]) => ({ name, street, ...locality }));

await describeSearchModes(CATALOGUE, (search) => {
  async function findFullMatchNames(text, position) {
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
    ['1,170 McAllister St', PRINCE_HALL],
    ['11:70 McAllister St', PRINCE_HALL],
    ['117O MCALL1STER ST', PRINCE_HALL],
    ['Street: McAllister St\nHouse: 1170\nCity: San Francisco', PRINCE_HALL],
    ['Prince Hall, use the village entrance', PRINCE_HALL],
    ['Prince Hall Apartment Homes', PRINCE_HALL],
    ['oak ridge 2', 'Oak Ridge II'],
    ['crossing III', 'Barton Crossing Phase 3'],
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
    expect(await findFullMatchNames(text)).toEqual([name]);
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
    ['Sunset Park Place, leave at door', 'Park Place'],
    ['The Reserve at Prince Hall', PRINCE_HALL],
    ['Ana McAllister, 1170 Turk St, San Francisco', PRINCE_HALL],
    ['Highway 88 Pecan', 'Greenbrier'],
    ['Prince Hall, 12 Calle Sol, San Juan', PRINCE_HALL],
    ['Village on the Lake', 'The Village'],
    ['1170 Mcllstr St, San Francisco', PRINCE_HALL],
    ['The Village Apts called, Westwood Lofts Austin dude', 'Westwood Lofts'],
    ['Prince Albert Apartments', PRINCE_HALL],
    ['Prince Apartments', PRINCE_HALL],
    ['Prince Hall Towers', PRINCE_HALL],
    ['Prince Hall Apartments III', PRINCE_HALL],
    ['Eastwood Lofts, 405 W 21st Ave', 'Westwood Lofts'],
  ])('%j is a close match for %s', async (text, name) => {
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
      expect(await findFullMatchNames(typed), typed).toContain(name);
    }
  });

  test('a complete name ranks above a longer name', async () => {
    expect(await findFullMatchNames('oak ridge')).toEqual([OAK_RIDGE, 'Oak Ridge II']);
  });

  test.each([
    ['Greenbrier', AUSTIN],
    ['Greenbriar Manor', PORTLAND],
  ])('%s ranks first among equal matches when it is the nearest', async (name, position) => {
    const [first] = await search('greenbri', position);
    expect(first.name).toBe(name);
  });

  test('a generic word ranks by distance, not by its index in the name', async () => {
    expect(await findFullMatchNames('park', SOUTH_AUSTIN)).toEqual(['Bossen Park', 'Park Place']);
  });

  test('a single letter is a name prefix, not an abbreviation', async () => {
    const [first] = await search('n');
    expect(first.name).toBe('Nueces Flats');
  });

  test.each(['j', 'jo', 'joh'])(
    'the short prefix %j finds a name that starts with it',
    async (text) => {
      const [first] = await search(text);
      expect(first.name).toBe('John P. Renna House');
    },
  );

  test('a house number on the same side of the street ranks above a closer one opposite', async () => {
    const [first] = await search('24 Rainey St, Austin');
    expect(first.street).toBe('18 Rainey St');
  });

  test('of two names in a query, the one before the unit ranks first', async () => {
    const [first] = await search('Prince Hall, deliver to Bossen Park #4');
    expect(first.name).toBe('Bossen Park');
  });

  test('an ordinal in an instruction does not match a phase number', async () => {
    const [first] = await search('Oak Ridge second building');
    expect(first.name).toBe(OAK_RIDGE);
  });

  test('full matches precede close matches', async () => {
    expect(await search('1300 N Lamar Blvd, Austin')).toMatchObject([
      { name: 'Oak Ridge II', match: 'full' },
      { name: OAK_RIDGE, match: 'close' },
    ]);
  });

  test('a name is not a full match if another property matches more of the query', async () => {
    expect(await findFullMatchNames('Westwood Apartments, Austin')).toEqual([]);
  });

  test('a nearby name with a typo ranks above a distant exact name', async () => {
    expect(await findFullMatchNames('greenbriar', AUSTIN)).toEqual([
      'Greenbrier',
      'Greenbriar Manor',
    ]);
  });

  test('a name with a typo is not a full match if an exact name is nearer', async () => {
    expect(await findFullMatchNames('greenbriar', PORTLAND)).toEqual(['Greenbriar Manor']);
  });

  test('a distant exact address is a close match if the street also exists nearby', async () => {
    expect(await search('92 Pecan Dr', AUSTIN)).toMatchObject([
      { name: 'Greenbrier', match: 'close' },
      { name: 'Greenbriar Manor', match: 'close' },
    ]);
  });

  test('unknown words after an address prevent a full match, as they may be a city', async () => {
    expect(await findFullMatchNames('1170 McAllister St, Ana Diaz')).toEqual([]);
  });

  test('unknown words after an address are ignored if the driver is nearby', async () => {
    expect(await findFullMatchNames('1170 McAllister St, Ana Diaz', BAY)).toEqual([PRINCE_HALL]);
  });
});
