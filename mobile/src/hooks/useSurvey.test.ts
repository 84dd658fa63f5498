import { act } from '@testing-library/react-native';
import { QUESTIONS } from '@whichdoor/core/api/surveys';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { renderAccountHook } from '@whichdoor/test/app/render-hook';
import { createServer } from '@whichdoor/test/app/server';
import { flushPromises } from '@whichdoor/test/app/time';

import { refreshProperty } from '@/lib/api/properties';

import { useSurvey } from './useSurvey';

const ANSWERS = QUESTIONS.map(() => 5);

let server;
let phone;
let property;
let surveyRef;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
  await phone.addFavorite(property);
  surveyRef = await renderAccountHook(phone, () => useSurvey(property));
  for (const [questionIndex, answer] of ANSWERS.entries()) {
    await act(async () => surveyRef.current.setAnswer(questionIndex, answer));
  }
});

function getOfflineCopy() {
  return phone.localData.properties.get(property.id);
}

test.each([
  ['a property request', 'getProperty', () => refreshProperty(phone.account, property.id)],
  ['a favorites pull', 'listFavorites', () => phone.account.favoriteSync.requestPull()],
  ['a favorite push', 'getProperty', () => phone.account.favoriteSync.addFavorite(property)],
])('the late response to %s does not revert a survey', async (_name, method, startRequest) => {
  const releaseResponses = phone.network.delayResponses(method);
  startRequest();
  await flushPromises();
  await act(() => surveyRef.current.submitSurvey());

  releaseResponses();
  await flushPromises();

  expect(getOfflineCopy().nextSurveyAt).not.toBeNull();
});

describe('a survey that the server refuses', () => {
  beforeEach(() =>
    server.driverApi.submitSurvey({ propertyId: property.id, answers: ANSWERS, featuresSeen: [] }),
  );

  test('stores the next allowed date from the error', async () => {
    const { retryAt } = await surveyRef.current.submitSurvey().catch((error) => error);

    expect(getOfflineCopy().nextSurveyAt).toBe(retryAt.toISOString());
  });

  test('refetches the property', async () => {
    await expect(surveyRef.current.submitSurvey()).rejects.toMatchObject({ code: 'survey_limit' });
    await flushPromises();

    expect(getOfflineCopy().surveyCount).toBe(1);
  });

  test('does not revert a map that arrived during its request', async () => {
    const releaseResponses = phone.network.delayResponses('submitSurvey');
    const submission = surveyRef.current.submitSurvey();
    const newMap = server.addMap(property.id);
    await refreshProperty(phone.account, property.id);
    phone.network.delayResponses('getProperty');

    releaseResponses();

    await expect(submission).rejects.toMatchObject({ code: 'survey_limit' });
    expect(getOfflineCopy().currentMap.id).toBe(newMap.id);
  });
});
