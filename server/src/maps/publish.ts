import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';

import type { CatalogueContext } from '../context';
import { addCurrentMap } from './queries';
import { withRenditions } from './renditions';

export interface NewMap {
  propertyId: string;
  image: Buffer;
  pins?: Pin[];
}

/** Makes an image the property's current map. */
export function publishMap(
  context: CatalogueContext,
  { propertyId, image, pins }: NewMap,
): Promise<PropertyMap> {
  return withRenditions(context, image, (renditions) =>
    context.db.transaction((transaction) =>
      addCurrentMap(transaction, { ...renditions, propertyId, pins, addedAt: context.clock.now() }),
    ),
  );
}
