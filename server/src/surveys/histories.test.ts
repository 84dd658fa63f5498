// The reference model here imports nothing from core, and uses only integer arithmetic.

import { createEmailAddress, getJson } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY, HOUR } from '@whichdoor/test/support/clock';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const USER_COUNT = 6;
const FEATURES = ['elevator', 'package_lockers', 'gate'];

const server = await startTestServer();
afterAll(server.stop);

const userIndexArbitrary = fc.nat(USER_COUNT - 1);
const submitArbitrary = fc.record({
  type: fc.constant('submit'),
  userIndex: userIndexArbitrary,
  answers: fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 6, maxLength: 6 }),
  featuresSeen: fc.subarray(FEATURES),
});
const advanceClockArbitrary = fc.record({
  type: fc.constant('advanceClock'),
  durationMs: fc.oneof(
    fc.constantFrom(1, 30 * DAY - 1, 30 * DAY, 365 * DAY, 700 * DAY, 730 * DAY - 1),
    fc.nat(200 * 24).map((hours) => hours * HOUR),
  ),
  // A read refreshes the stored tally, so skipping it makes the next write meet a stale one.
  skipRead: fc.boolean(),
});
const deleteAccountArbitrary = fc.record({
  type: fc.constant('deleteAccount'),
  userIndex: userIndexArbitrary,
});
const historyArbitrary = fc.array(
  fc.oneof(
    { arbitrary: submitArbitrary, weight: 12 },
    { arbitrary: advanceClockArbitrary, weight: 5 },
    { arbitrary: deleteAccountArbitrary, weight: 1 },
  ),
  { minLength: 20, maxLength: 40 },
);
const startTimeArbitrary = fc.constantFrom(
  '2026-02-28T00:00:00Z',
  '2027-08-31T23:59:59.999Z',
  '2028-01-30T12:00:00Z',
  '2028-02-29T12:00:00Z',
);

function getExpiryTime(submittedAt) {
  const isoTime = new Date(submittedAt).toISOString();
  const year = Number(isoTime.slice(0, 4));
  return Date.parse(`${year + 2}${isoTime.slice(4).replace('-02-29', '-02-28')}`);
}

function calculateScore(surveys) {
  const answers = surveys.flatMap((survey) => survey.answers);
  const numerator = answers.reduce((sum, answer) => sum + 25n * BigInt(answer - 1), 0n);
  const denominator = BigInt(answers.length);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function calculateRating(latestSurveys, now) {
  const surveys = latestSurveys.filter((survey) => now < getExpiryTime(survey.submittedAt));
  const countVotes = (feature) =>
    surveys.filter((survey) => survey.featuresSeen.includes(feature)).length;
  return {
    surveyCount: surveys.length,
    score: surveys.length >= 3 ? calculateScore(surveys) : null,
    features: FEATURES.filter((feature) => countVotes(feature) >= 2),
  };
}

/** Applies `event` to both the server and `latestSurveys`, the model's state. */
async function applyEvent(event, { propertyId, emails, latestSurveys }) {
  if (event.type === 'advanceClock') {
    server.clock.advance(event.durationMs);
    return;
  }

  const user = await server.addUser({ email: emails[event.userIndex] });
  if (event.type === 'deleteAccount') {
    await user.http.delete('/account').expect(204);
    latestSurveys.delete(event.userIndex);
    return;
  }

  const now = server.clock.now().getTime();
  const previousSurvey = latestSurveys.get(event.userIndex);
  const isAllowed = !previousSurvey || now - previousSurvey.submittedAt >= 30 * DAY;
  const { answers, featuresSeen } = event;
  await user.http
    .post('/surveys')
    .send({ propertyId, answers, featuresSeen })
    .expect(isAllowed ? 200 : 429);
  if (isAllowed) latestSurveys.set(event.userIndex, { answers, featuresSeen, submittedAt: now });
}

test('random survey histories match the reference model', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(startTimeArbitrary, historyArbitrary, async (start, events) => {
    server.clock.set(start);
    const propertyId = await server.addProperty();
    const emails = Array.from({ length: USER_COUNT }, createEmailAddress);
    const latestSurveys = new Map();

    for (const event of events) {
      await applyEvent(event, { propertyId, emails, latestSurveys });
      if (event.skipRead) continue;

      const reader = await server.addUser({ email: 'reader@example.com' });
      const expected = calculateRating([...latestSurveys.values()], server.clock.now().getTime());
      expect(await getJson(reader, `/properties/${propertyId}`)).toMatchObject(expected);
    }
  });
  await fc.assert(property, { seed: 20_280_229, numRuns: 25, endOnFailure: true });
});
