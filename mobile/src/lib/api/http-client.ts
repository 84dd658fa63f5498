import { configSchema, sessionSchema, userSchema } from '@whichdoor/core/api/auth';
import { challengeSchema, entitlementSchema } from '@whichdoor/core/api/entitlement';
import { favoriteSchema } from '@whichdoor/core/api/favorites';
import { pageOf } from '@whichdoor/core/api/fields';
import { LOOKUPS_LEFT_HEADER, NEXT_LOOKUP_HEADER } from '@whichdoor/core/api/headers';
import { propertyMapSchema } from '@whichdoor/core/api/maps';
import { noteSchema } from '@whichdoor/core/api/notes';
import { propertySchema, propertySummarySchema } from '@whichdoor/core/api/properties';
import { residentSchema, type ResidentLookup } from '@whichdoor/core/api/residents';
import { searchResultSchema } from '@whichdoor/core/api/search';
import { pendingUploadsSchema, uploadSchema } from '@whichdoor/core/api/uploads';
import type { z } from 'zod';

import type { ConnectApi } from './client';
import { createTransport, throwIfRefused, type HttpEndpoint, type Reply } from './http-transport';

/** Builds a path in which each value stays one segment, whatever it holds. */
function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

function bodyAs<Body>(schema: z.ZodType<Body>): (reply: Reply) => Body {
  return (reply) => {
    throwIfRefused(reply);
    return schema.parse(JSON.parse(reply.body));
  };
}

const toNothing = throwIfRefused;
const toProperty = bodyAs(propertySchema);
const toNote = bodyAs(noteSchema);
const toUpload = bodyAs(uploadSchema);
const toEntitlement = bodyAs(entitlementSchema);
const toSearchPage = bodyAs(pageOf(searchResultSchema));

function toResidentLookup(reply: Reply): ResidentLookup {
  return {
    resident: reply.status === 404 ? null : bodyAs(residentSchema)(reply),
    lookupsLeft: Number(reply.headers.get(LOOKUPS_LEFT_HEADER)),
    nextLookupAt: reply.headers.get(NEXT_LOOKUP_HEADER),
  };
}

export function connectOverHttp(endpoint: HttpEndpoint): ConnectApi {
  return (token, observer) => {
    const { request, upload } = createTransport(endpoint, token, observer);

    return {
      getConfig: () => request('GET', '/config').then(bodyAs(configSchema)),
      requestCode: (address) => request('POST', '/auth/code', { body: address }).then(toNothing),
      signIn: (address, code) =>
        request('POST', '/auth/sign-in', { body: { ...address, code } }).then(
          bodyAs(sessionSchema),
        ),
      signOut: () => request('POST', '/auth/sign-out').then(toNothing),
      getAccount: () => request('GET', '/account').then(bodyAs(userSchema)),
      deleteAccount: () => request('DELETE', '/account').then(toNothing),

      getEntitlement: () => request('GET', '/entitlement').then(toEntitlement),
      createChallenge: () =>
        request('POST', '/entitlement/challenge').then(bodyAs(challengeSchema)),
      proveEntitlement: (body) => request('POST', '/entitlement', { body }).then(toEntitlement),

      searchProperties: (query, signal) =>
        request('GET', '/properties', { query, signal }).then(toSearchPage),
      getProperty: (id) => request('GET', path`/properties/${id}`).then(toProperty),
      lookUpResident: (resId) => request('GET', path`/resident/${resId}`).then(toResidentLookup),
      submitSurvey: (body) => request('POST', '/surveys', { body }).then(toProperty),

      listFavorites: (cursor) =>
        request('GET', '/favorites', { query: { cursor } }).then(bodyAs(pageOf(favoriteSchema))),
      putFavorite: (id, body) => request('PUT', path`/favorites/${id}`, { body }).then(toNothing),
      deleteFavorite: (id) => request('DELETE', path`/favorites/${id}`).then(toNothing),

      listNotes: () => request('GET', '/notes').then(bodyAs(pageOf(noteSchema))),
      putNote: (id, body) => request('PUT', path`/notes/${id}`, { body }).then(toNote),
      deleteNote: (id, updatedAt) =>
        request('DELETE', path`/notes/${id}`, { query: { updatedAt } }).then(toNote),

      sendUpload: (fields, photo) => upload('/uploads', fields, photo).then(toUpload),
      listUploads: (cursor) =>
        request('GET', '/uploads', { query: { cursor } }).then(bodyAs(pageOf(uploadSchema))),

      listPendingUploads: (cursor) =>
        request('GET', '/uploads/pending', { query: { cursor } }).then(
          bodyAs(pendingUploadsSchema),
        ),
      getUpload: (id) => request('GET', path`/uploads/${id}`).then(toUpload),
      approveUpload: (id, body) =>
        request('POST', path`/uploads/${id}/approve`, { body }).then(toUpload),
      rejectUpload: (id, reason) =>
        request('POST', path`/uploads/${id}/reject`, { body: { reason } }).then(toUpload),
      updateProperty: (id, body) =>
        request('PATCH', path`/properties/${id}`, { body }).then(toProperty),
      listHiddenProperties: (cursor) =>
        request('GET', '/hidden-properties', { query: { cursor } }).then(
          bodyAs(pageOf(propertySummarySchema)),
        ),
      restoreMap: (id) =>
        request('PATCH', path`/maps/${id}`, { body: { isCurrent: true } }).then(toNothing),
      deleteMap: (id) => request('DELETE', path`/maps/${id}`).then(toNothing),
      putPins: (id, pins) =>
        request('PUT', path`/maps/${id}/pins`, { body: { pins } }).then(bodyAs(propertyMapSchema)),
    };
  };
}
