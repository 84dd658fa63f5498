import { createLocationStore } from './location';

const POSITION = { lat: 30.2, lng: -97.8 };

let provider;
let getState;

beforeEach(async () => {
  provider = {
    getPermission: jest.fn(async () => 'granted'),
    getPosition: jest.fn(async () => POSITION),
  };
  getState = createLocationStore(provider).getState;
  await getState().refreshPosition();
});

test.each([
  ['ignores a movement of 11 m', 30.2001, 30.2],
  ['follows a movement of 22 m', 30.2002, 30.2002],
])('the position %s', async (_, lat, expectedLat) => {
  provider.getPosition.mockResolvedValue({ ...POSITION, lat });
  await getState().refreshPosition();

  expect(getState().position.lat).toBe(expectedLat);
});

test('the position is discarded when permission is revoked', async () => {
  provider.getPermission.mockResolvedValue('denied');
  await getState().refreshPosition();

  expect(getState()).toMatchObject({ permission: 'denied', position: null });
});
