import type { PropertyDetails } from '@whichdoor/core/api/properties';
import type { ServerContext } from '@whichdoor/server/context';
import { onlyRow } from '@whichdoor/server/db/rows';
import { properties } from '@whichdoor/server/db/schema/properties';
import { addProperties, buildImportKey } from '@whichdoor/server/properties/catalogue';
import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';

export const PROPERTY_AGE_DAYS = 720;

type Row = [name: string, street: string, postalCode: string, lat: number, lng: number];

const ROWS = {
  oakRidge: ['Oak Ridge Apartments', '4200 Oak Ridge Dr', '78745', 30.207, -97.796],
  juniper: ['Juniper Court', '918 Larkspur Ln', '78745', 30.2105, -97.7915],
  mill: ['The Mill at Walnut', '77 Millrace Rd', '78745', 30.1975, -97.8072],
  cedarBend: ['Cedar Bend Flats', '1510 Cedar Bend', '78745', 30.2205, -97.8075],
  heron: ['Heron Point', '260 Lakeshore Way', '78745', 30.1921, -97.7792],
  bluebonnet: ['Bluebonnet Commons', '3305 Primrose Path', '78745', 30.2214, -97.7768],
  pecan: ['Pecan Hollow Cottages', '8100 Shellbark Trl', '78748', 30.1812, -97.8031],
  twinCreeks: ['Twin Creeks Village', '640 Confluence Dr', '78745', 30.2079, -97.8271],
  solana: ['Solana Circle', '2750 Sundial Loop', '78704', 30.2352, -97.7921],
  mockingbird: ['Mockingbird Terrace', '1122 Songbird Ave', '78745', 30.2043, -97.7604],
  limestone: ['Limestone Landing', '5400 Quarryman Rd', '78748', 30.1768, -97.7812],
  agave: ['Agave Springs', '707 Century Plant Dr', '78749', 30.2271, -97.8288],
  firefly: ['Firefly Meadows', '9315 Lantern Ln', '78748', 30.1759, -97.8204],
  copperline: ['Copperline Lofts', '415 Foundry St', '78704', 30.2371, -97.7698],
  stBrigid: ["St. Brigid's Place", '88 Chapel Green', '78744', 30.2158, -97.7498],
  lasPalomas: ['Las Palomas', '6021 Camino Paloma', '78744', 30.1852, -97.7531],
  redbud: ['Redbud Crossing', '1840 Blossom Pkwy', '78749', 30.2011, -97.8472],
  cypress: [
    'The Residences at Whispering Cypress Creek Townhomes and Garden Villas',
    '12000 Whispering Cypress Blvd',
    '78748',
    30.1598,
    -97.7994,
  ],
  armadillo: ['Armadillo Run', '3900 Burrow Rd', '78749', 30.1838, -97.8441],
  station: ['Station 512', '512 Switchyard St', '78704', 30.2531, -97.7788],
  mesquite: ['Mesquite Grove', '2210 Smokehouse Ln', '78744', 30.2012, -97.7371],
  kingfisher: ['Kingfisher Cove', '145 Stillwater Ct', '78747', 30.1581, -97.7712],
  magnolia: ['Magnolia Park', '7730 Petal Dr', '78749', 30.2231, -97.8552],
  magnoliaTwo: ['Magnolia Park II', '7790 Petal Dr', '78749', 30.2243, -97.8571],
  windmill: ['Windmill Ranch Estates', '10400 Stock Tank Rd', '78748', 30.1541, -97.8262],
  sagebrush: ['Sagebrush Senior Living', '3018 Silverleaf Way', '78741', 30.2338, -97.7361],
  indigo: ['The Indigo', '1601 Dyeworks Ave', '78704', 30.2541, -97.7531],
  persimmon: ['Persimmon Hill', '4875 Orchard Gate', '78744', 30.1702, -97.7352],
  yucca: ['Yucca Trail Townhomes', '9902 Yucca Trl', '78739', 30.1812, -97.8691],
  grackle: ['Grackle Green', '530 Roost Rd', '78747', 30.1351, -97.7868],
} satisfies Record<string, Row>;

export type PropertyKey = keyof typeof ROWS;

export const PROPERTY_KEYS = Object.keys(ROWS) as PropertyKey[];

export function getPropertyDetails(key: PropertyKey): PropertyDetails {
  const [name, street, postalCode, lat, lng] = ROWS[key];
  return { name, street, city: 'Austin', region: 'TX', postalCode, lat, lng };
}

export async function findProperty(
  { db }: ServerContext,
  key: PropertyKey,
): Promise<{ id: string; createdAt: Date }> {
  const rows = await db
    .select({ id: properties.id, createdAt: properties.createdAt })
    .from(properties)
    .where(eq(properties.importKey, buildImportKey(getPropertyDetails(key))));
  return onlyRow(rows);
}

export async function findPropertyId(context: ServerContext, key: PropertyKey): Promise<string> {
  return (await findProperty(context, key)).id;
}

export async function seedProperties({ db, clock }: ServerContext): Promise<void> {
  const batch = PROPERTY_KEYS.map(getPropertyDetails);
  const createdAt = subDays(clock.now(), PROPERTY_AGE_DAYS);
  await db.transaction((transaction) => addProperties(transaction, batch, createdAt));
}
