import { fireEvent, render, screen } from '@testing-library/react-native';
import { advanceTime, SECOND } from '@whichdoor/test/app/time';

import { GoogleLocationMap } from './GoogleLocationMap';

let onError;

beforeEach(() => {
  onError = jest.fn();
  render(<GoogleLocationMap position={{ lat: 30.2, lng: -97.8 }} onError={onError} />);
});

test('a map that does not load within ten seconds reports an error', async () => {
  await advanceTime(10 * SECOND);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a map that loads reports no error', async () => {
  fireEvent(screen.root, 'mapLoaded');
  await advanceTime(10 * SECOND);

  expect(onError).not.toHaveBeenCalled();
});
