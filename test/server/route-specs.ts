import { randomUUID } from 'node:crypto';

import { createEmailAddress, createUpload } from './requests';
import { latestCode } from '../support/codes';
import { propertyDetails } from '../support/properties';
import { residentProfile } from '../support/residents';

const TIMESTAMP = '2025-01-01T00:00:00Z';
const POSITION = { lat: 30.2, lng: -97.8 };

async function addUpload({ server, user }) {
  const { id } = await createUpload(user, { propertyId: await server.addProperty() });
  return id;
}

async function addMap({ server }) {
  const { id } = await server.addMap(await server.addProperty());
  return id;
}

const createPageInput = () => ({ query: { cursor: `1_${randomUUID()}` } });
const createResIdInput = () => ({ params: { resId: 'K7P2QX' } });
const createUploadInput = async (fixture) => ({ params: { id: await addUpload(fixture) } });
const createPropertyInput = async ({ server }) => ({
  params: { propertyId: await server.addProperty() },
});

/**
 * Every route, grouped by the credential that it requires. Each value creates the data for one
 * successful request by `user`, and returns its `params`, `query`, JSON `body` or multipart `form`.
 * A route that takes no input has null.
 */
const INPUT_FACTORIES = {
  public: {
    'GET /health': null,
    'GET /config': null,
    'GET /privacy': null,
    'GET /assets/pages.css': null,
    'GET /assets/coverage.css': null,
    'GET /assets/logo.svg': null,
    'GET /assets/inter.woff2': null,
    'GET /coverage': () => ({ query: { q: 'sample' } }),
    'POST /auth/code': () => ({ body: { phone: '512 555 0142' } }),
    'POST /auth/sign-in': async ({ server }) => {
      const email = createEmailAddress();
      await server.http.post('/auth/code').send({ email }).expect(204);
      return { body: { email, code: latestCode(server.inbox) } };
    },
  },

  serviceKey: {
    'DELETE /resident/:resId': createResIdInput,
    'PUT /resident/:resId': () => {
      const { resId, ...body } = residentProfile({
        city: 'Austin',
        region: 'TX',
        postalCode: '78745',
        buildingNumber: '12',
        unitFloor: 2,
        gateCode: '#0412',
        deliveryNotes: 'Knock',
        propertyId: null,
      });
      return { params: { resId }, body };
    },
  },

  session: {
    'POST /auth/sign-out': null,
    'GET /account': null,
    'DELETE /account': null,
    'GET /entitlement': null,
    'POST /entitlement/challenge': null,
    'POST /entitlement': () => ({
      body: { store: 'play_store', integrityToken: 't', challenge: 'c', installId: randomUUID() },
    }),
  },

  pro: {
    'GET /properties': () => ({ query: { q: 'sample', cursor: '', ...POSITION } }),
    'GET /properties/:id': async ({ server }) => ({ params: { id: await server.addProperty() } }),
    'GET /maps/:id/:size.webp': async (fixture) => ({
      params: { id: await addMap(fixture), size: 'thumb' },
    }),
    'GET /resident/:resId': async ({ server }) => {
      await server.addResident(createResIdInput().params);
      return createResIdInput();
    },
    'POST /surveys': async ({ server }) => ({
      body: {
        id: randomUUID(),
        propertyId: await server.addProperty(),
        answers: [1, 2, 3, 4, 5, 5],
        featuresSeen: ['gate'],
      },
    }),
    'GET /favorites': createPageInput,
    'DELETE /favorites/:propertyId': createPropertyInput,
    'PUT /favorites/:propertyId': async (fixture) => ({
      ...(await createPropertyInput(fixture)),
      body: { lastOpenedAt: TIMESTAMP },
    }),
    'GET /notes': null,
    'GET /notes/:propertyId': async ({ server, user }) => {
      const propertyId = await server.addProperty();
      await user.http.put(`/notes/${propertyId}`).send({ text: 'Gate', updatedAt: TIMESTAMP });
      return { params: { propertyId } };
    },
    'PUT /notes/:propertyId': async (fixture) => ({
      ...(await createPropertyInput(fixture)),
      body: { text: 'Gate', updatedAt: TIMESTAMP },
    }),
    'DELETE /notes/:propertyId': async (fixture) => ({
      ...(await createPropertyInput(fixture)),
      query: { updatedAt: TIMESTAMP },
    }),
    'POST /uploads': () => ({
      form: {
        id: randomUUID(),
        newName: 'Elm',
        newAddress: '1 Elm St',
        comment: 'Hi',
        ...POSITION,
      },
    }),
    'GET /uploads': createPageInput,
    'GET /uploads/:id': createUploadInput,
    'GET /uploads/:id/photo.jpg': createUploadInput,
    'GET /uploads/:id/thumb.webp': createUploadInput,
  },

  moderator: {
    'GET /uploads/pending': createPageInput,
    'GET /hidden-properties': createPageInput,
    'POST /uploads/:id/approve': async (fixture) => ({
      params: { id: await addUpload(fixture) },
      body: { newProperty: propertyDetails({ name: randomUUID() }) },
    }),
    'POST /uploads/:id/reject': async (fixture) => ({
      params: { id: await addUpload(fixture) },
      body: { reason: 'Blurry' },
    }),
    'PATCH /properties/:id': async ({ server }) => ({
      params: { id: await server.addProperty() },
      body: propertyDetails({ features: ['gate'], status: 'active' }),
    }),
    'PATCH /maps/:id': async (fixture) => ({
      params: { id: await addMap(fixture) },
      body: { isCurrent: true },
    }),
    'DELETE /maps/:id': async (fixture) => ({ params: { id: await addMap(fixture) } }),
    'PUT /maps/:id/pins': async (fixture) => ({
      params: { id: await addMap(fixture) },
      body: { pins: [{ x: 0.5, y: 0.5, building: '12', units: '1201-1216' }] },
    }),
  },
};

export const ROUTE_SPECS = Object.entries(INPUT_FACTORIES).flatMap(([access, factories]) =>
  Object.entries(factories).map(([route, factory]) => ({
    route,
    access,
    takesInput: factory !== null,
    createInput: factory ?? (() => ({})),
  })),
);
