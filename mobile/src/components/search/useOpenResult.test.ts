import { getMapImageProps } from '@whichdoor/test/app/images';
import { pressButton, typeText } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';
import { Image } from 'expo-image';

let oakRidge;
let loadImage;

beforeEach(async () => {
  loadImage = jest.spyOn(Image, 'loadAsync').mockResolvedValue({ release: jest.fn() });
  const server = createServer();
  oakRidge = await server.addMappedProperty({ name: 'Oak Ridge' });
  await server.addMappedProperty({ name: 'Oak Terrace' });
  const favorite = await server.addMappedProperty({ name: 'Elm Court' });
  await server.driverApi.putFavorite(favorite.id);
  await renderApp(await createSignedInPhone(server));
});

afterEach(() => loadImage.mockRestore());

const searchFor = (text) => typeText('Search properties', text);
const getLoadedPaths = () => loadImage.mock.calls.map(([{ uri }]) => new URL(uri).pathname);

test('the preview of an only full match is prefetched before the tap', async () => {
  await searchFor('oak ridge');
  expect(getLoadedPaths()).toEqual([oakRidge.currentMap.urls.preview]);
});

test('a prefetch has the Authorization header', async () => {
  await searchFor('oak ridge');
  expect(loadImage.mock.lastCall[0].headers.Authorization).toMatch(/^Bearer ./);
});

test('no preview is prefetched while several properties match', async () => {
  await searchFor('oak');
  expect(getLoadedPaths()).toEqual([]);
});

test('no preview is prefetched for a stored map', async () => {
  await searchFor('elm court');
  await pressButton(/Elm Court/);

  expect(getLoadedPaths()).toEqual([]);
});

test('a tap prefetches the preview of the tapped result', async () => {
  await searchFor('oak');
  await pressButton(/Oak Ridge/);

  expect(getLoadedPaths()).toEqual([oakRidge.currentMap.urls.preview]);
});

test('a tap does not repeat a completed prefetch', async () => {
  await searchFor('oak ridge');
  await pressButton(/Oak Ridge/);

  expect(loadImage).toHaveBeenCalledTimes(1);
});

test('Detail does not request a preview that is being prefetched', async () => {
  loadImage.mockReturnValue(new Promise(() => {}));
  await searchFor('oak ridge');
  await pressButton(/Oak Ridge/);

  expect(getMapImageProps('thumb')).toHaveLength(1);
  expect(getMapImageProps('preview')).toEqual([]);
});

test('Detail requests the preview after a failed prefetch', async () => {
  loadImage.mockRejectedValue(new Error('Connection reset'));
  await searchFor('oak ridge');
  await pressButton(/Oak Ridge/);

  expect(getMapImageProps('preview')).toHaveLength(1);
});
