import { parseInput } from '@whichdoor/core/api/errors';
import { isVisibleTo } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { uploadInputSchema, uploadSchema } from '@whichdoor/core/api/uploads';
import { ITEMS_PER_PAGE } from '@whichdoor/core/limits';
import { checkPhotoSize } from '@whichdoor/core/photo';
import { UPLOADS_PER_ADDRESS } from '@whichdoor/core/rolling-limits';

import { presentSummary, requireProperty } from './catalogue';
import { fillWithNulls, holdAllowance, newestFirst, newId, pageAfter, timeNow } from './state';

export function presentUpload(state, upload, viewer) {
  const property = upload.propertyId && requireProperty(state, upload.propertyId);
  return fillWithNulls(uploadSchema, {
    ...upload,
    property: property && isVisibleTo(viewer, property) ? presentSummary(state, property) : null,
    imageUrl: `/uploads/${upload.id}/photo.jpg`,
    thumbUrl: `/uploads/${upload.id}/thumb.webp`,
    mapId: state.maps.find((map) => map.id === upload.mapId)?.id,
  });
}

export function requireUpload(state, id, viewer) {
  const upload = state.uploads.find((candidate) => candidate.id === id);
  const maySee = upload?.userId === viewer.id || viewer.role === 'moderator';
  if (!upload || !maySee) throw refusal('unknownUpload');
  return upload;
}

export function uploadCalls({ state, user, describePhoto }) {
  const present = (upload) => presentUpload(state, upload, user);

  function addUpload({ id = newId(), ...fields }, size) {
    const earlier = state.uploads.find((upload) => upload.id === id);
    if (earlier?.userId === user.id) return earlier;
    if (earlier) throw refusal('idTaken');

    if (fields.propertyId) requireProperty(state, fields.propertyId, user);
    const allowance = holdAllowance(state, UPLOADS_PER_ADDRESS, user.authSubject);
    checkPhotoSize(size);
    allowance.spend();
    const createdAt = timeNow(state);
    const upload = { ...fields, ...size, id, userId: user.id, status: 'pending', createdAt };
    state.uploads.push(upload);
    return upload;
  }

  return {
    async sendUpload(input, photo) {
      const size = await describePhoto(photo.uri);
      if (photo.signal?.aborted) throw new Error('The upload was cancelled.');
      photo.onProgress?.(1);
      return present(addUpload(parseInput(uploadInputSchema, input), size));
    },

    listUploads(cursor) {
      const own = state.uploads.filter(({ userId }) => userId === user.id);
      return pageAfter(cursor, newestFirst(own, 'createdAt').map(present), ITEMS_PER_PAGE);
    },

    getUpload: (id) => present(requireUpload(state, id, user)),
  };
}
