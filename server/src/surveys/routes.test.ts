import { randomUUID } from 'node:crypto';

import { queryRows } from '@whichdoor/test/server/inspection';
import { countStatuses, getJson, runConcurrently } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const ALL_THREES = [3, 3, 3, 3, 3, 3];
const ALL_FIVES = [5, 5, 5, 5, 5, 5];

const server = await startTestServer();
afterAll(server.stop);

let propertyId;
beforeEach(async () => {
  server.clock.set('2027-06-15T12:00:00Z');
  propertyId = await server.addProperty();
});

function postSurvey(user, overrides) {
  return user.http.post('/surveys').send({ propertyId, answers: ALL_THREES, ...overrides });
}

function addSurveys(surveyCount, survey) {
  return runConcurrently(surveyCount, () => server.addSurvey(propertyId, survey));
}

/** Uses a new session, because the tests move the clock past session expiry. */
async function getProperty() {
  return getJson(await server.addUser(), `/properties/${propertyId}`);
}

function selectStoredSurveys() {
  return queryRows(server, 'select id from surveys where property_id = $1', [propertyId]);
}

describe('the score', () => {
  test('and the question averages are null under three surveys', async () => {
    await addSurveys(2);
    expect(await getProperty()).toMatchObject({
      score: null,
      questionAverages: null,
      surveyCount: 2,
    });
  });

  test('rounds an exact half up', async () => {
    await addSurveys(3, { answers: [3, 3, 3, 4, 4, 4] });
    expect(await getProperty()).toMatchObject({ score: 63 });
  });

  test('is rounded once, not per survey', async () => {
    // 12.5, 12.5 and 0 average 8.33. Rounded first, they would average 8.67.
    await addSurveys(2, { answers: [1, 1, 1, 2, 2, 2] });
    await addSurveys(1, { answers: [1, 1, 1, 1, 1, 1] });
    expect(await getProperty()).toMatchObject({ score: 8 });
  });
});

describe.each([
  ['an ordinary month', '2027-06-15T12:00:00.000Z', '2027-07-15T12:00:00.000Z'],
  ['a leap day', '2028-02-10T12:00:00.000Z', '2028-03-11T12:00:00.000Z'],
  ['a daylight saving change', '2027-03-01T12:00:00.000Z', '2027-03-31T12:00:00.000Z'],
])('the 30-day interval across %s', (_period, submittedAt, allowedAt) => {
  let driver;
  beforeEach(async () => {
    server.clock.set(submittedAt);
    driver = await server.addUser();
    await postSurvey(driver).expect(200);
  });

  test('rejects a survey 1 ms early, with the next allowed time', async () => {
    server.clock.set(Date.parse(allowedAt) - 1);
    const { body } = await postSurvey(driver).expect(429);
    expect(body.error).toMatchObject({ code: 'survey_limit', retryAt: allowedAt });
  });

  test('accepts a survey exactly on time', async () => {
    server.clock.set(allowedAt);
    await postSurvey(driver).expect(200);
  });
});

describe('the 24-month lifetime', () => {
  test.each([
    ['2028-06-15T12:00:00Z', '2030-06-15T12:00:00Z'],
    ['2027-06-15T12:00:00Z', '2029-06-15T12:00:00Z'],
    ['2028-02-29T12:00:00Z', '2030-02-28T12:00:00Z'],
    ['2026-02-28T23:30:00Z', '2028-02-28T23:30:00Z'],
    ['2026-03-01T00:30:00Z', '2028-03-01T00:30:00Z'],
  ])('of a survey from %s ends at %s without a write', async (submittedAt, expiresAt) => {
    server.clock.set(submittedAt);
    await addSurveys(3);

    server.clock.set(Date.parse(expiresAt) - 1);
    expect(await getProperty()).toMatchObject({ score: 50, surveyCount: 3 });
    server.clock.set(expiresAt);
    expect(await getProperty()).toMatchObject({ score: null, surveyCount: 0 });
  });

  test.each([
    ['detail', ({ id }) => `/properties/${id}`, (body) => body],
    ['search', ({ street }) => `/properties?q=${street}`, (body) => body.items[0]],
    ['favorites', () => '/favorites', (body) => body.items[0]],
    ['a ResID lookup', () => '/resident/K7P2QX', (body) => body.property],
  ])('is applied when the first read is %s', async (_route, getPath, extractProperty) => {
    const property = await getProperty();
    await server.addResident({ resId: 'K7P2QX', propertyId });
    await addSurveys(1, { answers: ALL_THREES });
    server.clock.advance(DAY);
    await addSurveys(3, { answers: ALL_FIVES });

    server.clock.set('2029-06-15T12:00:00Z');
    const driver = await server.addUser();
    await driver.http.put(`/favorites/${propertyId}`).expect(204);
    const body = await getJson(driver, getPath(property));

    expect(extractProperty(body)).toMatchObject({ id: propertyId, score: 100, surveyCount: 3 });
  });
});

describe('a feature', () => {
  test('repeated in one survey is one vote', async () => {
    const driver = await server.addUser();
    const { body } = await postSurvey(driver, { featuresSeen: ['gate', 'gate'] }).expect(200);
    expect(body.features).toEqual([]);
  });

  test('marked by one user in two surveys is one vote', async () => {
    const driver = await server.addUser();
    await postSurvey(driver, { featuresSeen: ['gate'] }).expect(200);
    server.clock.advance(30 * DAY);

    const { body } = await postSurvey(driver, { featuresSeen: ['gate'] }).expect(200);
    expect(body.features).toEqual([]);
  });

  test('is unlisted when its surveys expire, unless a moderator set it', async () => {
    const moderator = await server.addUser({ role: 'moderator' });
    await moderator.http.patch(`/properties/${propertyId}`).send({ features: ['gate'] });
    await addSurveys(2, { featuresSeen: ['elevator', 'gate'] });
    expect(await getProperty()).toMatchObject({ features: ['elevator', 'gate'] });

    server.clock.set('2029-06-15T12:00:00Z');
    expect(await getProperty()).toMatchObject({ features: ['gate'] });
  });
});

describe('ten concurrent submissions', () => {
  test('by one user store one survey', async () => {
    const driver = await server.addUser();
    const responses = await runConcurrently(10, () => postSurvey(driver));

    expect(countStatuses(responses)).toEqual({ 200: 1, 429: 9 });
    expect(await selectStoredSurveys()).toHaveLength(1);
  });

  test('with one id all succeed and store one survey', async () => {
    const driver = await server.addUser();
    const id = randomUUID();
    const responses = await runConcurrently(10, () => postSurvey(driver, { id }));

    expect(countStatuses(responses)).toEqual({ 200: 10 });
    expect(await selectStoredSurveys()).toHaveLength(1);
  });

  test('by ten users all count', async () => {
    const drivers = await runConcurrently(10, () => server.addUser());
    await Promise.all(drivers.map((driver) => postSurvey(driver).expect(200)));

    expect(await getProperty()).toMatchObject({ score: 50, surveyCount: 10 });
  });
});
