import { describeSearchModes } from '@whichdoor/test/server/search-modes';
import { expect, test } from 'vitest';

const AUSTIN = { city: 'Austin', region: 'TX', postalCode: '78745', lat: 30.2, lng: -97.8 };
const DULUTH = { city: 'Duluth', region: 'MN', postalCode: '55802', lat: 46.8, lng: -92.1 };

const CATALOGUE = [
  ['Bayview Manor', '12 Pecan St', AUSTIN],
  ['Bayview Manor', '501 Main Ave', DULUTH],
  ['Bayview Manor', '8 A St', DULUTH],
  ['Bayview Manor', '30 Cedar St', { ...DULUTH, city: 'Smithville' }],
  ['Centennial Plaza', '76 S Lexington Ave', AUSTIN],
  ['Wake Senior Apartments', '3 S 2nd St', DULUTH],
  ['Pioneer Rentals', '7 Ewing St', DULUTH],
  ['General Grant', '3170 Broadway', DULUTH],
  ['School Apartments', '6580 Vine St', DULUTH],
  ['Northgate', '218 Birch St', DULUTH],
  ['Prospect Park Apartments', '9 Rainey St', AUSTIN],
  ['Park Apartments', '205 Prospect Ave', DULUTH],
  ['Hastings Apartments', '900 Hastings Rd', AUSTIN],
  ['Wysong Plaza', '111 Chapel Ave', AUSTIN],
  ['Skyrise', '525 Burdick St', AUSTIN],
  ['College Lake Towers', '5 Dean St', AUSTIN],
  ['Lake Towers', '44 Shore Dr', AUSTIN],
  ['Duluth Cove', '70 Barton Rd', AUSTIN],
  ['Duluth Cove', '19 Harbor Dr', DULUTH],
  ['Gulf Winds', '4500 US 19', AUSTIN],
  ['Palm Court', '521 NW 8th St', { ...AUSTIN, city: 'Midland' }],
].map(([name, street, locality]) => ({ name, street, ...locality }));

await describeSearchModes(CATALOGUE, (search) => {
  async function findFullMatchStreets(text, position) {
    const results = await search(text, position);
    return results.filter(({ match }) => match === 'full').map(({ street }) => street);
  }

  test.each([
    ['a word that resembles a street', 'does Bayview Manor have its own mail room'],
    ['a prefix of a city', 'Ana Smith ordered pizza to Bayview Manor'],
    ['a number that equals a house number', 'stop 30 is the small box for Bayview Manor'],
  ])('%s does not choose among equal names', async (_description, text) => {
    expect(await findFullMatchStreets(text)).toHaveLength(4);
  });

  test('a noise word that equals a street does not outweigh distance', async () => {
    const [first] = await search('Bayview Manor has a locker', AUSTIN);
    expect(first.street).toBe('12 Pecan St');
  });

  test('a street next to the name chooses among equal names', async () => {
    const text = 'hi we are at Bayview Manor off Main, thanks';
    expect(await findFullMatchStreets(text)).toEqual(['501 Main Ave']);
  });

  test('a decimal number is not an address', async () => {
    expect(await search('New batch 3.2 mi, Ana Diaz', DULUTH)).toEqual([]);
  });

  test.each([
    ['van 7 swing by the depot after lunch copy', 'Pioneer Rentals'],
    ['turn left past the school then go several blocks', 'School Apartments'],
  ])('%j is only a close match for %s', async (text, name) => {
    expect(await search(text)).toMatchObject([{ name, match: 'close' }]);
  });

  test('a one-word name in prose is a full match if the driver is nearby', async () => {
    const text = 'new guy here, is Skyrise very hard to find';
    expect(await findFullMatchStreets(text, AUSTIN)).toEqual(['525 Burdick St']);
  });

  test.each([
    ['a street that has no type', 'sofa install tomorrow at 3170 Broadway', '3170 Broadway'],
    ['a numbered highway', '4500 US 19 Apt 4 leave at door', '4500 US 19'],
    ['a lettered street without its type', '8 A Duluth MN 55802', '8 A St'],
    ['a half-typed city that is a noise word', '521 NW 8th St Mi', '521 NW 8th St'],
    ['a half-typed city after other words', '12 Pecan St, Ana Diaz, Aust', '12 Pecan St'],
    ['a name with a customer and a code', 'Ana Diaz, Skyrise, gate code 4471', '525 Burdick St'],
    ['a typo before a shorter name', 'Colege Lake Towers, Austin TX, gate code 4471', '5 Dean St'],
  ])('%s has one full match', async (_description, text, street) => {
    expect(await findFullMatchStreets(text)).toEqual([street]);
  });

  test('a city in a name does not hide the nearby property of that name', async () => {
    const [first] = await search('Duluth Cove apt 4 leave at door', AUSTIN);
    expect(first.street).toBe('70 Barton Rd');
  });

  test('a nearby name ranks above a longer, distant one that prose spells by chance', async () => {
    const [first] = await search('sofa install tomorrow, Skyrise, north gate, thanks', AUSTIN);
    expect(first.name).toBe('Skyrise');
  });

  test.each([
    ['does Prospect Park Apts have a mail room', 'Prospect Park Apartments'],
    ['small box 62 at Hastings Apartments, signature required', 'Hastings Apartments'],
    ['please take me to lexington', 'Centennial Plaza'],
    ['Ana Diaz, Wysong, Austin', 'Wysong Plaza'],
    ['Ana Diaz, Skyrisze apt 4, Austin, TX', 'Skyrise'],
  ])('%j finds %s first', async (text, name) => {
    const [first] = await search(text);
    expect(first.name).toBe(name);
  });
});
