import { parseInput } from '@whichdoor/core/api/errors';
import { pinsInputSchema, propertyMapSchema } from '@whichdoor/core/api/maps';
import { propertyChangesSchema } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { approvalSchema, rejectionSchema } from '@whichdoor/core/api/uploads';
import { ITEMS_PER_PAGE } from '@whichdoor/core/limits';

import {
  addMap,
  addProperty,
  makeCurrent,
  mapsOf,
  presentProperty,
  presentSummary,
  requireProperty,
} from './catalogue';
import { newestFirst, pageAfter, timeNow } from './state';
import { presentUpload, requireUpload } from './uploads';

const isPending = (upload) => upload.status === 'pending';

function findOrAddProperty(state, { propertyId, newProperty }) {
  if (propertyId) return requireProperty(state, propertyId).id;
  const isSame = (property) =>
    ['name', 'street', 'postalCode'].every((field) => property[field] === newProperty[field]);
  if (state.properties.some(isSame)) throw refusal('alreadyListed');
  return addProperty(state, newProperty);
}

export function reviewCalls({ state, user }) {
  const present = (upload) => presentUpload(state, upload, user);

  function requirePending(id) {
    const upload = requireUpload(state, id, user);
    if (!isPending(upload)) throw refusal('alreadyDecided');
    return upload;
  }

  return {
    listPendingUploads: (cursor) => ({
      ...pageAfter(cursor, state.uploads.map(present), ITEMS_PER_PAGE, isPending),
      total: state.uploads.filter(isPending).length,
    }),

    approveUpload(id, input) {
      const approval = parseInput(approvalSchema, input);
      const upload = requirePending(id);
      const propertyId = findOrAddProperty(state, approval);
      const mapId = addMap(state, propertyId, upload).id;
      return present(Object.assign(upload, { status: 'approved', propertyId, mapId }));
    },

    rejectUpload(id, reason) {
      const rejectReason = parseInput(rejectionSchema, { reason }).reason;
      return present(Object.assign(requirePending(id), { status: 'rejected', rejectReason }));
    },
  };
}

export function correctionCalls({ state, user }) {
  function requireMap(id) {
    const map = state.maps.find((candidate) => candidate.id === id);
    if (!map) throw refusal('unknownMap');
    return map;
  }

  return {
    updateProperty(id, input) {
      const { features, ...details } = parseInput(propertyChangesSchema, input);
      const property = requireProperty(state, id);
      const changes = { ...details, moderatorFeatures: features, updatedAt: timeNow(state) };
      for (const [field, value] of Object.entries(changes)) {
        property[field] = value ?? property[field];
      }
      return presentProperty(state, property, user);
    },

    listHiddenProperties(cursor) {
      const properties = newestFirst(state.properties, 'updatedAt');
      const summaries = properties.map((property) => presentSummary(state, property));
      return pageAfter(cursor, summaries, ITEMS_PER_PAGE, ({ status }) => status === 'hidden');
    },

    restoreMap: (id) => makeCurrent(state, requireMap(id)),

    deleteMap(id) {
      const { propertyId } = requireMap(id);
      state.maps = state.maps.filter((map) => map.id !== id);
      const [first] = mapsOf(state, propertyId);
      if (first) makeCurrent(state, first);
    },

    putPins(id, pins) {
      const change = parseInput(pinsInputSchema, { pins });
      return propertyMapSchema.parse(Object.assign(requireMap(id), change));
    },
  };
}
