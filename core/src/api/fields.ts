import { z } from 'zod';

/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text exactly as typed. `label` names the field in error messages. */
export function freeText(label: string, maxCharacters: number): z.ZodString {
  return z
    .string(`${label} is missing.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`)
    .refine(
      (text) => countCharacters(text) <= maxCharacters,
      `${label} can be at most ${maxCharacters.toLocaleString('en-US')} characters.`,
    );
}

export function requiredText(label: string, maxCharacters: number): z.ZodString {
  return freeText(label, maxCharacters).trim().min(1, `${label} is missing.`);
}

type OptionalText = z.ZodOptional<z.ZodType<string | undefined, string | null>>;

/** Blank and null both read as absent. */
export function optionalText(label: string, maxCharacters: number): OptionalText {
  return freeText(label, maxCharacters)
    .trim()
    .nullable()
    .transform((text) => text || undefined)
    .optional();
}

/** A number that may arrive as text, as it does in a query string, a form or a spreadsheet. */
export function numberFromText(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}

export const idSchema = z.uuid('That is not a valid id.').toLowerCase();

export const timeSchema = z.iso
  .datetime({ offset: true, error: 'Times must be in ISO 8601 form.' })
  .refine((time) => Date.parse(time) >= 0, 'Times must be from 1970 or later.');

const LATITUDE_RULE = 'Latitude must be a number from -90 to 90.';
const LONGITUDE_RULE = 'Longitude must be a number from -180 to 180.';
export const latitudeSchema = z.number(LATITUDE_RULE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_RULE).min(-180).max(180);

export interface Position {
  lat: number;
  lng: number;
}

export const WHOLE_POSITION_RULE = 'Give both lat and lng, or neither.';

export function hasWholePositionOrNone({ lat, lng }: Partial<Position>): boolean {
  return (lat === undefined) === (lng === undefined);
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function pageOf<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
