import { residentInputSchema } from '@whichdoor/core/api/residents';
import type { ServerContext } from '@whichdoor/server/context';
import { residentProfiles } from '@whichdoor/server/db/schema/residents';
import { saveResidents } from '@whichdoor/server/residents/service';
import { inArray } from 'drizzle-orm';

import { findPropertyId, getPropertyDetails } from './properties';
import { RES_IDS } from './res-ids';

const DEMO_RESIDENTS = [
  {
    resId: RES_IDS.complete,
    propertyKey: 'oakRidge',
    firstName: 'Maya',
    phone: '+15125550142',
    buildingNumber: '12',
    unitNumber: '1204',
    unitFloor: 2,
    gateCode: '#0412*',
    deliveryNotes: "Left stairs. Please don't knock.",
  },
  {
    resId: RES_IDS.groundFloor,
    propertyKey: 'juniper',
    firstName: 'Andrés',
    phone: '+15125550117',
    unitNumber: '115',
    unitFloor: 0,
  },
  {
    resId: RES_IDS.noMap,
    propertyKey: 'cedarBend',
    firstName: 'Priya',
    phone: '+15125550163',
    buildingNumber: '3',
    unitNumber: '310',
    unitFloor: 3,
    gateCode: '7781',
  },
  {
    resId: RES_IDS.noProperty,
    propertyKey: null,
    firstName: 'Sam',
    phone: '+15125550188',
    street: '2608 Tinsmith Alley',
    city: 'Austin',
    region: 'TX',
    postalCode: '78704',
    unitNumber: '2',
    deliveryNotes: 'Side door, past the carport. Leave packages behind the planter.',
  },
  {
    resId: RES_IDS.inactive,
    propertyKey: 'heron',
    firstName: 'Jordan',
    phone: '+15125550129',
    unitNumber: '706',
    active: false,
  },
] as const;

export async function hasDemoResidents({ db }: ServerContext): Promise<boolean> {
  const isDemoResident = inArray(residentProfiles.resId, Object.values(RES_IDS));
  return (await db.$count(residentProfiles, isDemoResident)) > 0;
}

/** Inserts all demo residents atomically. */
export async function seedResidents(context: ServerContext): Promise<void> {
  const profiles = DEMO_RESIDENTS.map(async ({ resId, propertyKey, ...fields }) => {
    const propertyFields = propertyKey && {
      ...getPropertyDetails(propertyKey),
      propertyId: await findPropertyId(context, propertyKey),
    };
    return { resId, ...residentInputSchema.parse({ ...propertyFields, ...fields }) };
  });
  await saveResidents(context.db, await Promise.all(profiles));
}
