import {
  formatCount,
  formatDateTime,
  formatDistance,
  formatFullAddress,
  formatRecentDay,
  formatRelativeTime,
  formatTime,
} from './format';

test.each([
  [0, '50 ft'],
  [100, '350 ft'],
  [296, '950 ft'],
  [300, '0.2 mi'],
  [16_000, '9.9 mi'],
  [16_050, '10 mi'],
  [2_000_000, '1,243 mi'],
])('%i meters are formatted as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [0, '0 pins'],
  [1, '1 pin'],
  [1200, '1,200 pins'],
])('a count of %i is formatted as %s', (count, expected) => {
  expect(formatCount(count, 'pin')).toBe(expected);
});

test.each([
  ['1 Elm St, Austin, TX 78745', { city: 'Austin', region: 'TX', postalCode: '78745' }],
  ['1 Elm St, 78745', { city: null, region: null, postalCode: '78745' }],
  ['1 Elm St', { city: null, region: null, postalCode: null }],
])('the address "%s" has no gap for an absent field', (expected, locality) => {
  expect(formatFullAddress({ street: '1 Elm St', ...locality })).toBe(expected);
});

test('a retry time is rounded up to the minute', () => {
  expect(formatTime(new Date(2027, 2, 10, 14, 5, 1))).toBe('2:06 PM');
});

test('a retry time in the last minute of a day is shown on the next day', () => {
  expect(formatDateTime(new Date(2027, 2, 10, 23, 59, 30))).toBe('March 11, 2027 at 12:00 AM');
});

test.each([
  ['Today', new Date(2027, 2, 10, 0, 1)],
  ['Yesterday', new Date(2027, 2, 9, 23, 59)],
  ['Thu', new Date(2027, 2, 4)],
  ['Mar 3', new Date(2027, 2, 3)],
  ['Mar 2026', new Date(2026, 2, 3)],
])('a recent day is formatted as %s', (expected, time) => {
  expect(formatRecentDay(time, new Date(2027, 2, 10, 0, 5))).toBe(expected);
});

test('a retry time on the next day names the day', () => {
  const now = new Date(2027, 0, 8, 6, 20);
  expect(formatRelativeTime(new Date(2027, 0, 9, 6, 14), now)).toBe('tomorrow at 6:14 AM');
});
