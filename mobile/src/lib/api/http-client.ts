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
import {
  createTransport,
  throwOnErrorStatus,
  type HttpEndpoint,
  type ParsedReply,
} from './http-transport';

/** A template tag that URI-encodes each of `values` as one path segment. */
function encodePath(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

function createParser<Body>(schema: z.ZodType<Body>): (reply: ParsedReply) => Body {
  return (reply) => {
    throwOnErrorStatus(reply);
    return schema.parse(reply.json);
  };
}

const parseProperty = createParser(propertySchema);
const parseNote = createParser(noteSchema);
const parseUpload = createParser(uploadSchema);
const parseEntitlement = createParser(entitlementSchema);
const parseSearchPage = createParser(pageOf(searchResultSchema));

function parseResidentLookup(reply: ParsedReply): ResidentLookup {
  return {
    resident: reply.status === 404 ? null : createParser(residentSchema)(reply),
    lookupsLeft: Number(reply.headers.get(LOOKUPS_LEFT_HEADER)),
    nextLookupAt: reply.headers.get(NEXT_LOOKUP_HEADER),
  };
}

export function connectOverHttp(endpoint: HttpEndpoint): ConnectApi {
  return (token, observer) => {
    const { request, upload } = createTransport(endpoint, token, observer);

    return {
      getConfig: () => request('GET', '/config').then(createParser(configSchema)),
      requestCode: (address) =>
        request('POST', '/auth/code', { body: address }).then(throwOnErrorStatus),
      signIn: (address, code) =>
        request('POST', '/auth/sign-in', { body: { ...address, code } }).then(
          createParser(sessionSchema),
        ),
      signOut: () => request('POST', '/auth/sign-out').then(throwOnErrorStatus),
      getAccount: () => request('GET', '/account').then(createParser(userSchema)),
      deleteAccount: () => request('DELETE', '/account').then(throwOnErrorStatus),

      getEntitlement: () => request('GET', '/entitlement').then(parseEntitlement),
      createChallenge: () =>
        request('POST', '/entitlement/challenge').then(createParser(challengeSchema)),
      proveEntitlement: (body) => request('POST', '/entitlement', { body }).then(parseEntitlement),

      searchProperties: (query, signal) =>
        request('GET', '/properties', { query, signal }).then(parseSearchPage),
      getProperty: (id) => request('GET', encodePath`/properties/${id}`).then(parseProperty),
      lookUpResident: (resId) =>
        request('GET', encodePath`/resident/${resId}`).then(parseResidentLookup),
      submitSurvey: (body) => request('POST', '/surveys', { body }).then(parseProperty),

      listFavorites: (cursor) =>
        request('GET', '/favorites', { query: { cursor } }).then(
          createParser(pageOf(favoriteSchema)),
        ),
      putFavorite: (id, body) =>
        request('PUT', encodePath`/favorites/${id}`, { body }).then(throwOnErrorStatus),
      deleteFavorite: (id) =>
        request('DELETE', encodePath`/favorites/${id}`).then(throwOnErrorStatus),

      listNotes: () => request('GET', '/notes').then(createParser(pageOf(noteSchema))),
      putNote: (id, body) => request('PUT', encodePath`/notes/${id}`, { body }).then(parseNote),
      deleteNote: (id, updatedAt) =>
        request('DELETE', encodePath`/notes/${id}`, { query: { updatedAt } }).then(parseNote),

      sendUpload: (fields, photo) => upload('/uploads', fields, photo).then(parseUpload),
      listUploads: (cursor) =>
        request('GET', '/uploads', { query: { cursor } }).then(createParser(pageOf(uploadSchema))),

      listPendingUploads: (cursor) =>
        request('GET', '/uploads/pending', { query: { cursor } }).then(
          createParser(pendingUploadsSchema),
        ),
      getUpload: (id) => request('GET', encodePath`/uploads/${id}`).then(parseUpload),
      approveUpload: (id, body) =>
        request('POST', encodePath`/uploads/${id}/approve`, { body }).then(parseUpload),
      rejectUpload: (id, reason) =>
        request('POST', encodePath`/uploads/${id}/reject`, { body: { reason } }).then(parseUpload),
      updateProperty: (id, body) =>
        request('PATCH', encodePath`/properties/${id}`, { body }).then(parseProperty),
      listHiddenProperties: (cursor) =>
        request('GET', '/hidden-properties', { query: { cursor } }).then(
          createParser(pageOf(propertySummarySchema)),
        ),
      restoreMap: (id) =>
        request('PATCH', encodePath`/maps/${id}`, { body: { isCurrent: true } }).then(
          throwOnErrorStatus,
        ),
      deleteMap: (id) => request('DELETE', encodePath`/maps/${id}`).then(throwOnErrorStatus),
      putPins: (id, pins) =>
        request('PUT', encodePath`/maps/${id}/pins`, { body: { pins } }).then(
          createParser(propertyMapSchema),
        ),
    };
  };
}
