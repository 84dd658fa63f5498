import { DEMO_UPLOADS } from '../../../dev/demo/uploads';

export { DRIVER_EMAIL, MODERATOR_EMAIL } from '../../../dev/demo/logins';
export { RES_IDS } from '../../../dev/demo/res-ids';

/** An account with no saved data. */
export const NEW_USER_EMAIL = 'new@example.com';
export const DRIVER_FAVORITE_COUNT = 4;
/** The driver's note on Oak Ridge Apartments. */
export const DRIVER_NOTE = 'Park by the pool for buildings 10 to 13. Lockers close at 9 pm.';
/** The gate code of `RES_IDS.complete`. */
export const GATE_CODE = '#0412*';
export const UNKNOWN_ID = '00000000-0000-4000-8000-00000000ffff';

function getUploadId(propertyKey) {
  return DEMO_UPLOADS.find((upload) => upload.propertyKey === propertyKey).id;
}

/** Oldest first. The driver sent `mill`. */
export const PENDING_UPLOAD_IDS = {
  cedarBend: getUploadId('cedarBend'),
  mill: getUploadId('mill'),
  newProperty: getUploadId(undefined),
};
