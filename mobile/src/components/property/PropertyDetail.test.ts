import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@whichdoor/core/api/errors';
import { emitMapLoad, getMapImageProps } from '@whichdoor/test/app/images';
import { advanceAppTime, performAction, pressButton } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';
import { SECOND } from '@whichdoor/test/app/time';
import { Carousel } from 'react-native-reanimated-carousel';

import { ProgressiveMapImage } from '@/components/map/ProgressiveMapImage';

const RESPONSE_DELAY_MS = 50;

let phone;
let twoMapsId;

beforeEach(async () => {
  const server = createServer();
  await server.addMappedProperty({ name: 'One Map' });
  twoMapsId = (await server.addMappedProperty({ name: 'Two Maps' })).id;
  server.addMap(twoMapsId);
  phone = await createSignedInPhone(server);
  await renderApp(phone);
});

/** Returns before the preview timeout. */
async function openDetail(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await advanceAppTime(RESPONSE_DELAY_MS);
}

test('the thumbnail is shown before the property response arrives', async () => {
  phone.network.delayResponses('getProperty');
  await openDetail(/One Map/);

  expect(getMapImageProps('thumb')).toHaveLength(1);
});

describe('the sections below the map', () => {
  beforeEach(() => openDetail(/One Map/));

  test('wait for the preview', () => {
    expect(screen.queryByText('My notes')).toBeNull();
  });

  test('appear when the preview has loaded', async () => {
    await act(async () => getMapImageProps('preview')[0].onLoad());
    expect(screen.getByText('My notes')).toBeOnTheScreen();
  });

  test('appear within a second if the preview never loads', async () => {
    await advanceAppTime(SECOND);
    expect(screen.getByText('My notes')).toBeOnTheScreen();
  });
});

test('a property that is closed before its preview loads is a recent', async () => {
  await openDetail(/One Map/);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: /Recent/ })).toBeOnTheScreen();
});

test('a hidden recent stays deleted when its Detail closes before the map loads', async () => {
  await openDetail(/Two Maps/);
  await pressButton('Back');
  await advanceAppTime(5 * SECOND);
  const notFound = new ApiError('not_found', 'Not found.');
  phone.network.interceptRequests('getProperty', () => Promise.reject(notFound));

  await openRoute(`/property/${twoMapsId}`);
  await advanceAppTime(SECOND);

  expect([...phone.storage.entries.keys()].join()).not.toContain('/properties/');
});

test('a property with one map has no carousel', async () => {
  await openDetail(/One Map/);
  await emitMapLoad('preview');

  expect(screen.UNSAFE_queryByType(Carousel)).toBeNull();
});

describe('a search result with two maps', () => {
  beforeEach(() => openDetail(/Two Maps/));

  function countImagesOutsideCarousel() {
    const carouselImages = screen.UNSAFE_getByType(Carousel).findAllByType(ProgressiveMapImage);
    return screen.UNSAFE_getAllByType(ProgressiveMapImage).length - carouselImages.length;
  }

  test('has no carousel before the preview has loaded', () => {
    expect(screen.UNSAFE_queryByType(Carousel)).toBeNull();
  });

  test('keeps the static page while the carousel loads', async () => {
    await emitMapLoad('preview');
    expect(countImagesOutsideCarousel()).toBe(1);
  });

  test('exposes one map to screen readers while the carousel loads', async () => {
    await emitMapLoad('preview');
    expect(screen.getAllByRole('img', { name: 'Map of Two Maps' })).toHaveLength(1);
  });

  test('removes the static page after a swipe to a page that has already loaded', async () => {
    await advanceAppTime(SECOND);
    await performAction(() => screen.UNSAFE_getByType(Carousel).props.onSnapToItem(1));

    expect(countImagesOutsideCarousel()).toBe(0);
  });

  test.each(['onLoad', 'onError'])(
    "removes the static page at the carousel's %s",
    async (event) => {
      await advanceAppTime(SECOND);
      await performAction(() =>
        getMapImageProps('preview', screen.UNSAFE_getByType(Carousel))[0][event](),
      );

      expect(countImagesOutsideCarousel()).toBe(0);
    },
  );
});
