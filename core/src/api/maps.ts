import { z } from 'zod';

import { MAX_PINS_PER_MAP } from '../limits';
import { idSchema, optionalText, timeSchema } from './fields';

const fractionSchema = z.number('A pin must lie on the map.').min(0).max(1);

export const pinLabelSchema = z
  .object({
    building: optionalText('The building', 30),
    /** As printed on the map, such as "1201-1216, 1220". */
    units: optionalText('The unit list', 200),
  })
  .refine((label) => label.building ?? label.units, 'A pin needs a building or its units.');
export type PinLabel = z.infer<typeof pinLabelSchema>;

const pinSchema = pinLabelSchema.safeExtend({ x: fractionSchema, y: fractionSchema });
export type Pin = z.infer<typeof pinSchema>;

export const pinsInputSchema = z.object({
  pins: z
    .array(pinSchema)
    .max(MAX_PINS_PER_MAP, `A map can have ${MAX_PINS_PER_MAP} pins at most.`),
});

export const MAP_SIZES = ['thumb', 'preview', 'full'] as const;
export type MapSize = (typeof MAP_SIZES)[number];

export function mapUrls(mapId: string): Record<MapSize, string> {
  const url = (size: MapSize): string => `/maps/${mapId}/${size}.webp`;
  return { thumb: url('thumb'), preview: url('preview'), full: url('full') };
}

/** All that is needed to draw a map. */
export const mapImageSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  addedAt: timeSchema,
  urls: z.object({ thumb: z.string(), preview: z.string(), full: z.string() }),
});
export type MapImage = z.infer<typeof mapImageSchema>;

export const propertyMapSchema = mapImageSchema.extend({
  isCurrent: z.boolean(),
  pins: z.array(pinSchema),
});
export type PropertyMap = z.infer<typeof propertyMapSchema>;
