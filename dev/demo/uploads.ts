import type { User } from '@whichdoor/core/api/auth';
import type { PropertyDetails } from '@whichdoor/core/api/properties';
import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';
import { rejectUpload } from '@whichdoor/server/moderation/review';
import { cleanPhoto } from '@whichdoor/server/uploads/photo';
import { selectUpload } from '@whichdoor/server/uploads/queries';
import { submitUpload } from '@whichdoor/server/uploads/service';

import { backdateContext } from './backdate';
import { DRIVER_EMAIL } from './logins';
import { isMediaMissing } from './media';
import type { Design } from './plans/plan';
import { findPropertyId, getPropertyDetails, type PropertyKey } from './properties';
import { createSamplePhoto } from './sample-photo';

interface DemoUpload {
  /** Constant, because `submitUpload` is idempotent per id. */
  id: string;
  uploaderEmail: string;
  /** When omitted, the upload proposes `UNLISTED_PROPERTY`. */
  propertyKey?: PropertyKey;
  design: Design;
  ageDays: number;
  comment?: string;
  rejectReason?: string;
}

const UNLISTED_PROPERTY: PropertyDetails = {
  name: 'Lantana Yards',
  street: '6600 Wagonwright Dr',
  city: 'Austin',
  region: 'TX',
  postalCode: '78745',
  lat: 30.1894,
  lng: -97.8163,
};

export const DEMO_UPLOADS: DemoUpload[] = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    uploaderEmail: 'uploader@example.com',
    propertyKey: 'cedarBend',
    design: ['circle', 'garden', 'pavilions', 'ranges'],
    ageDays: 3,
    comment: 'From the board just inside the front gate.',
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    uploaderEmail: DRIVER_EMAIL,
    propertyKey: 'mill',
    design: ['riverbend', 'slate', 'porch', 'ranges'],
    ageDays: 2,
    comment: 'They put up a new board, and this one has unit numbers.',
  },
  {
    id: '00000000-0000-4000-8000-000000000003',
    uploaderEmail: 'uploader@example.com',
    design: ['cottages', 'lagoon', 'porch', 'lots'],
    ageDays: 1,
  },
  {
    id: '00000000-0000-4000-8000-000000000004',
    uploaderEmail: DRIVER_EMAIL,
    propertyKey: 'juniper',
    design: ['courts', 'photocopy', 'pavilions', 'numbers'],
    ageDays: 6,
    rejectReason: 'This is the old board. The buildings have letters now.',
  },
];

function getTargetDetails({ propertyKey }: DemoUpload): PropertyDetails {
  return propertyKey ? getPropertyDetails(propertyKey) : UNLISTED_PROPERTY;
}

export async function seedUpload(
  context: ServerContext,
  moderator: User,
  demoUpload: DemoUpload,
): Promise<void> {
  const { id, uploaderEmail, propertyKey, design, ageDays, comment, rejectReason } = demoUpload;
  const backdatedContext = backdateContext(context, ageDays);
  const uploader = await findOrCreateUser(context.db, uploaderEmail, backdatedContext.clock.now());

  const details = getTargetDetails(demoUpload);
  const { name, street, city, region, postalCode, lat, lng } = details;
  const target = propertyKey
    ? { propertyId: await findPropertyId(context, propertyKey) }
    : { newName: name, newAddress: `${street}, ${city}, ${region} ${postalCode}` };
  const input = { ...target, id, comment, lat, lng };
  const photo = await createSamplePhoto(details, design);

  const upload = await submitUpload(backdatedContext, uploader, input, photo);
  if (rejectReason && upload.status === 'pending') {
    await rejectUpload(backdatedContext, moderator, id, rejectReason);
  }
}

/** Renders the photo of `demoUpload` again if the upload has a row but no files. */
export async function restoreUploadImages(
  context: ServerContext,
  demoUpload: DemoUpload,
): Promise<void> {
  const upload = await selectUpload(context.db, demoUpload.id);
  if (!upload || !isMediaMissing(context, upload.imagePath)) return;

  const photo = await createSamplePhoto(getTargetDetails(demoUpload), demoUpload.design);
  const { files } = await cleanPhoto(photo);
  for (const [fileName, bytes] of Object.entries(files)) {
    await context.media.write(`${upload.imagePath}/${fileName}`, bytes);
  }
}
