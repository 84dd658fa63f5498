import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { describeBackends, expectRefusal } from './backends';
import { DAY } from '../support/clock';

const all = (answer) => Array(6).fill(answer);

describeBackends(() => {
  test('the third survey gives a score', async ({ driver, colleague, moderator, propertyId }) => {
    await colleague.submitSurvey({ propertyId, answers: all(3) });
    expect(await moderator.submitSurvey({ propertyId, answers: [1, 4, 4, 4, 4, 1] })).toMatchObject(
      {
        score: null,
        questionAverages: null,
        surveyCount: 2,
      },
    );
    expect(await driver.submitSurvey({ propertyId, answers: all(5) })).toMatchObject({
      score: 67,
      questionAverages: [3, 4, 4, 4, 4, 3],
      surveyCount: 3,
    });
  });

  test('after 30 days a new survey replaces the old', async (context) => {
    const { backend, driver, colleague, propertyId } = context;
    const retryAt = new Date(backend.clock.now().getTime() + 30 * DAY);
    await backend.addSurvey(propertyId, { answers: all(1) });
    await backend.addSurvey(propertyId, { answers: all(1) });
    const first = await driver.submitSurvey({ propertyId, answers: all(1) });
    expect(first).toMatchObject({ score: 0, nextSurveyAt: retryAt.toISOString() });
    expect((await colleague.getProperty(propertyId)).nextSurveyAt).toBeNull();

    const again = { propertyId, answers: all(5) };
    backend.clock.set(retryAt.getTime() - 1);
    await expectRefusal(driver.submitSurvey(again), 'survey_limit', { retryAt });
    backend.clock.set(retryAt);
    expect((await driver.getProperty(propertyId)).nextSurveyAt).toBeNull();
    expect(await driver.submitSurvey(again)).toMatchObject({ score: 33, surveyCount: 3 });
  });

  test('the same id again is a success, for its author', async (context) => {
    const { driver, colleague, propertyId } = context;
    const survey = { id: randomUUID(), propertyId, answers: all(4) };
    const first = await driver.submitSurvey(survey);
    expect(await driver.submitSurvey(survey)).toEqual(first);
    await expectRefusal(colleague.submitSurvey(survey), 'conflict');
  });

  test("a feature takes two people's votes, or a moderator", async (context) => {
    const { backend, driver, colleague, moderator, propertyId } = context;
    const survey = { propertyId, answers: all(3), featuresSeen: ['elevator', 'elevator'] };
    await moderator.updateProperty(propertyId, { features: ['gate'] });

    await driver.submitSurvey(survey);
    backend.clock.advance(30 * DAY);
    expect((await driver.submitSurvey(survey)).features).toEqual(['gate']);
    expect(await colleague.submitSurvey(survey)).toMatchObject({
      features: ['elevator', 'gate'],
      moderatorFeatures: ['gate'],
    });
  });

  test('bad answers and unlisted properties are refused', async (context) => {
    const { driver, moderator, propertyId } = context;
    for (const answers of [all(0), all(6), all(2.5), [3, 3, 3, 3, 3]]) {
      await expectRefusal(driver.submitSurvey({ propertyId, answers }), 'invalid_input');
    }
    await moderator.updateProperty(propertyId, { status: 'hidden' });
    for (const id of [propertyId, randomUUID()]) {
      await expectRefusal(driver.submitSurvey({ propertyId: id, answers: all(3) }), 'not_found');
    }
  });
});
