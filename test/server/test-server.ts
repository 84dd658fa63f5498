import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '@whichdoor/server/app';
import { startSession } from '@whichdoor/server/auth/sessions';
import { findOrCreateUser, setRole } from '@whichdoor/server/auth/users';
import { migrateDatabase, openDatabase } from '@whichdoor/server/db/database';
import { grantPro } from '@whichdoor/server/entitlements/service';
import { publishMap } from '@whichdoor/server/maps/publish';
import { openMediaFolder } from '@whichdoor/server/media/media-folder';
import { addProperties } from '@whichdoor/server/properties/catalogue';
import { saveResidents } from '@whichdoor/server/residents/service';
import { submitSurvey } from '@whichdoor/server/surveys/service';
import { pino } from 'pino';
import sharp from 'sharp';
import supertest from 'supertest';

import { createTestDatabase, findTablesContaining } from './database';
import { createTestClock } from '../support/clock';
import { propertyDetails } from '../support/properties';
import { residentProfile } from '../support/residents';

export function plainJpeg(width = 1200, height = 900) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
}

/** The real app on loopback, with a database, media folder, clock and inbox of its own. */
export async function startTestServer({ options, ...overrides } = {}) {
  const database = await createTestDatabase();
  const inbox = [];
  const logLines = [];
  const sender = { send: async (message) => void inbox.unshift(message) };
  const logger = pino({}, { write: (line) => logLines.push(line) });

  const context = {
    db: openDatabase(database.url, logger),
    media: openMediaFolder(await mkdtemp(path.join(tmpdir(), 'whichdoor-media-'))),
    clock: createTestClock(),
    logger,
    mailer: sender,
    sms: sender,
    options: {
      hashKey: 'test-hash-key-of-at-least-32-characters',
      supportEmail: 'support@example.com',
      requestsPerMinute: 100_000,
      trustedProxies: 0,
      phoneCountries: ['US', 'CA'],
      ...options,
    },
    ...overrides,
  };
  const { db, clock } = context;
  await migrateDatabase(db);

  const app = createApp(context);
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const server = {
    url,
    databaseUrl: database.url,
    app,
    context,
    db,
    clock,
    inbox,
    logLines,
    http: supertest(url),
    findTablesContaining: (text) => findTablesContaining(db.$client, text),

    /** Starts a session without the code, for tests of everything after sign-in. */
    async addUser({ email = `${randomUUID()}@example.com`, role = 'user', pro = true } = {}) {
      const user = await findOrCreateUser(db, email, clock.now());
      await setRole(db, user, role);
      if (pro) await grantPro(db, user.id, clock.now());
      const token = await startSession(db, user.id, clock.now());
      const http = supertest.agent(url).auth(token, { type: 'bearer' });
      return { ...user, role, token, http };
    },

    async addProperty(details) {
      const [added] = await addProperties(db, [propertyDetails(details)], clock.now());
      return added.id;
    },

    async addMap(propertyId, { image, pins } = {}) {
      return publishMap(context, { propertyId, pins, image: image ?? (await plainJpeg()) });
    },

    /** A survey by a driver of its own. */
    async addSurvey(propertyId, { answers = [3, 3, 3, 3, 3, 3], featuresSeen } = {}) {
      await submitSurvey(context, await server.addUser(), { propertyId, answers, featuresSeen });
    },

    addResident: (profile) => saveResidents(db, [residentProfile(profile)]),

    async stop() {
      listener.closeAllConnections();
      listener.close();
      await db.$client.end();
      await database.drop();
      await rm(context.media.root, { recursive: true, force: true });
    },
  };
  return server;
}
