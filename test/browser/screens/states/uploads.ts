import { UPLOADS_PER_DAY } from '@whichdoor/core/limits';

import { createSamplePhoto } from '../../../../dev/demo/sample-photo';
import { plainJpeg } from '../../../server/test-server';
import { pickPhoto, startNewProperty, submitPhoto } from '../../support/actions';
import { DRIVER_EMAIL, NEW_USER_EMAIL, PENDING_UPLOAD_IDS } from '../../support/demo-data';
import { OUTAGE_MESSAGE } from '../../support/network';
import { addUploads, approveUpload } from '../../support/server-setup';

const LIST_REQUESTS = /^GET \/uploads$/;
const DETAIL_PATH = '/property/{cypress}';

let samplePhoto;

async function getSamplePhoto() {
  samplePhoto ??= await createSamplePhoto();
  return samplePhoto;
}

async function queuePhotoOffline(phone) {
  await phone.tapButton('Upload a newer map');
  await phone.network.goOffline();
  await submitPhoto(phone, await getSamplePhoto());
}

export const UPLOAD_STATES = [
  { name: 'upload', path: '/upload', expectedText: 'Photograph the map board' },
  {
    name: 'upload-photo-long-name',
    path: DETAIL_PATH,
    async afterLaunch(phone) {
      await phone.tapButton('Upload a newer map');
      await pickPhoto(phone, await getSamplePhoto());
    },
    expectedText: 'Retake',
  },
  {
    name: 'upload-start-over-sheet',
    path: '/upload',
    async afterLaunch(phone) {
      await pickPhoto(phone, await getSamplePhoto());
      await phone.tapButton('Start over');
    },
    expectedText: 'Start over?',
  },
  {
    name: 'upload-photo-too-small',
    path: '/upload',
    afterLaunch: async (phone) => pickPhoto(phone, await plainJpeg(600, 450)),
    expectedText: 'Photo too small to read',
  },
  {
    name: 'upload-camera-denied',
    phoneOptions: { previewSettings: { isCameraAllowed: false } },
    path: '/upload',
    afterLaunch: (phone) => phone.tapButton('Take photo'),
    expectedText: /^Allow camera in settings/,
  },
  {
    name: 'upload-property-picker',
    path: '/upload',
    afterLaunch: (phone) => phone.tapButton(/^Choose the property/),
    expectedText: 'Newly mapped',
  },
  {
    name: 'upload-new-property-duplicates',
    path: '/upload',
    async afterLaunch(phone) {
      await startNewProperty(phone);
      await phone.fillField('Property name', 'Magnolia Park');
    },
    expectedText: 'Magnolia Park II',
  },
  {
    name: 'upload-new-property-incomplete',
    path: '/upload',
    async afterLaunch(phone) {
      await startNewProperty(phone);
      await phone.tapButton('Submit');
    },
    expectedText: 'Enter the street and city.',
  },
  {
    name: 'upload-terms-sheet',
    path: '/upload',
    afterLaunch: (phone) => phone.tapButton(/Upload terms/),
    expectedText: 'Got it',
  },
  {
    name: 'uploads',
    phoneOptions: { email: DRIVER_EMAIL },
    path: '/uploads',
    async beforeLaunch(_phone, { server }) {
      await approveUpload(server, PENDING_UPLOAD_IDS.mill);
      await addUploads(server, DRIVER_EMAIL, 'cypress', 1);
    },
    expectedText: 'Pending review',
  },
  { name: 'uploads-empty', path: '/uploads', expectedText: 'No uploads yet' },
  {
    name: 'uploads-loading',
    path: '/uploads',
    beforeLaunch: (phone) => phone.network.holdRequests(LIST_REQUESTS),
    getLocator: (phone) => phone.getByRole('progressbar'),
  },
  {
    name: 'uploads-error',
    path: '/uploads',
    beforeLaunch: (phone) => phone.network.rejectRequests(LIST_REQUESTS),
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'uploads-queued-offline',
    path: DETAIL_PATH,
    afterLaunch: queuePhotoOffline,
    expectedText: 'Queued',
  },
  {
    name: 'uploads-cancel-sheet',
    path: DETAIL_PATH,
    async afterLaunch(phone) {
      await queuePhotoOffline(phone);
      await phone.tapButton('Cancel upload');
    },
    expectedText: 'Cancel this upload?',
  },
  {
    name: 'uploads-daily-limit',
    path: DETAIL_PATH,
    async afterLaunch(phone, { server, consoleMonitor }) {
      consoleMonitor.allowHttpStatus(429);
      await addUploads(server, NEW_USER_EMAIL, 'juniper', UPLOADS_PER_DAY);
      await phone.tapButton('Upload a newer map');
      await submitPhoto(phone, await getSamplePhoto());
    },
    expectedText: /^Daily upload limit reached/,
  },
  {
    name: 'uploads-photo-viewer',
    phoneOptions: { email: DRIVER_EMAIL },
    path: `/uploads/${PENDING_UPLOAD_IDS.mill}`,
    expectedText: 'The Mill at Walnut',
  },
];
