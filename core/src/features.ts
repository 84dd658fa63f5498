import { z } from 'zod';

export const FEATURES = [
  'elevator',
  'package_lockers',
  'gate',
  'call_box',
  'package_room',
  'leasing_office',
  'visitor_parking',
  'loading_zone',
  'stairs_only',
] as const;

export type Feature = (typeof FEATURES)[number];

/** Each feature once, in the order that the app lists them. */
export function inListedOrder(features: readonly Feature[]): Feature[] {
  return FEATURES.filter((feature) => features.includes(feature));
}

export const featureListSchema = z
  .array(z.enum(FEATURES, 'That is not a feature we list.'))
  .overwrite(inListedOrder);
