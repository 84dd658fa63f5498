import { Platform } from 'react-native';

import { expoSystemApps } from './system-apps';

const { buildDirectionsUrl } = expoSystemApps;

test("directions to a position use the platform's maps app", () => {
  const url = buildDirectionsUrl({ label: 'A&B (East)', position: { lat: 30.2, lng: -97.8 } });

  expect(url).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=30.2,-97.8',
      android: 'geo:0,0?q=30.2,-97.8(A%26B%20East)',
    }),
  );
});

test('directions without a position use the encoded address', () => {
  expect(buildDirectionsUrl({ label: '1 Elm St #4' })).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=1%20Elm%20St%20%234',
      android: 'geo:0,0?q=1%20Elm%20St%20%234',
    }),
  );
});
