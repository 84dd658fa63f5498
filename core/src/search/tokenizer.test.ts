import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LONG_FORMS } from './lexicon';
import { isKeyword, tokenizeText } from './tokenizer';

fc.configureGlobal({ seed: 1, numRuns: 500 });

function getKeywords(text) {
  return tokenizeText(text)
    .filter(isKeyword)
    .map(({ normalized }) => normalized)
    .join(' ');
}

test.each([
  ['abbreviations', '12 N. Main St.', '12 north main street'],
  ['a dotted direction', 'Queens Blvd. N.W.', 'queens boulevard northwest'],
  ['accents', 'Peñasco', 'penasco'],
  ['full-width characters', 'Ｏａｋ １２', 'oak 12'],
  ['an apostrophe', 'Mary’s', 'marys'],
  ['stop words', 'The Oaks at Elm Apts', 'oaks elm'],
  ['a misspelled "Apartments"', 'Oak Aparmtents', 'oak'],
  ['"Apartments" without a space', 'oakridgeapts', 'oakridge'],
  ['"Apartment Homes"', 'Oak Apartment Homes', 'oak'],
  ['a unit and a building', '40 Elm Bldg C Apt 12', '40 elm'],
  ['a unit label that looks like an OCR error', '40 Elm Apt A1B', '40 elm'],
  ['a phone number', 'Elm +1 (512) 555-0142', 'elm'],
  ['a ZIP+4', '78745-1234', '78745'],
  ['a state and a ZIP without a space', 'TX78745', 'tx 78745'],
  ['percent-encoding', '40%20Elm%2C+Austin', '40 elm austin'],
  ['HTML', '<b>40&nbsp;Elm</b>', '40 elm'],
  ['a fractional house number', '40½ Elm', '40 elm'],
  ['a Roman numeral', 'Oak IV', 'oak 4'],
  ['digits scanned for letters', 'WASH1NGT0N', 'washington'],
  ['letters scanned for digits', '12OO Oak', '1200 oak'],
])('normalizes %s', (_description, text, expected) => {
  expect(getKeywords(text)).toBe(expected);
});

test.each([
  ['eleven seventy', '1170'],
  ['four oh five', '405'],
  ['twelve hundred', '1200'],
  ['one one seven zero', '1170'],
  ['two hundred and six', '206'],
  ['one thousand, seven hundred thirty-two', '1732'],
  ['forty twenty-first', '40 21'],
  ['two hundred first avenue', '200 1 avenue'],
  ['west one hundred eighteenth', 'west 118'],
])('parses the dictated number %j as %j', (text, expected) => {
  expect(getKeywords(text)).toBe(expected);
});

test.each([',', '\n', '\t', ' - ', ' · '])('%j starts a new clause', (separator) => {
  const tokens = tokenizeText(`Oak Ridge${separator}Austin`);
  expect(tokens.map(({ startsClause }) => startsClause)).toEqual([true, false, true]);
});

const addressWords = fc.array(
  fc.oneof(
    fc.stringMatching(/^[a-z]{1,9}$/),
    fc.stringMatching(/^\d{1,5}$/),
    fc.constantFrom(...LONG_FORMS.keys(), 'apt', '#', 'twenty', 'first', ','),
  ),
);

test('letter case does not affect the tokens', () => {
  fc.assert(
    fc.property(addressWords, (words) => {
      const text = words.join(' ');
      expect(tokenizeText(text.toUpperCase())).toEqual(tokenizeText(text));
    }),
  );
});

test('the kind and number of spaces do not affect the tokens', () => {
  const space = fc.constantFrom('  ', '\u00a0', ' \u200b', '\u2009 ');
  fc.assert(
    fc.property(addressWords, space, (words, separator) => {
      expect(tokenizeText(words.join(separator))).toEqual(tokenizeText(words.join(' ')));
    }),
  );
});

test('any Unicode text yields non-empty tokens that PostgreSQL can store', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      for (const { raw, normalized } of tokenizeText(text)) {
        expect(raw).toMatch(/^[^\0\p{Surrogate}]{1,40}$/u);
        expect(normalized).toMatch(/^[^\0\p{Surrogate}]{1,40}$/u);
      }
    }),
  );
});
