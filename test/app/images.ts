import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { performAction } from './interactions';

/** Returns the props of each rendered image of a map's `size`. */
export function getMapImageProps(size, container = screen.UNSAFE_root) {
  const allProps = container.findAllByType(Image).map(({ props }) => props);
  return allProps.filter(({ testID }) => testID === `map-${size}`);
}

/** Jest has no image loader, so each rendered image of `size` gets its load event from here. */
export function emitMapLoad(size) {
  return performAction(() => {
    for (const { onLoad } of getMapImageProps(size)) onLoad();
  });
}
