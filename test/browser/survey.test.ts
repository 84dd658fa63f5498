import { answerQuestions, getCard, openSearchResult } from './support/actions';
import { NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { addSurvey } from './support/server-setup';

const SURVEY_PATH = '/property/{bluebonnet}/survey';

function getSelectedAnswers(phone) {
  return phone.page.getByRole('radio', { checked: true });
}

test('no answer is preselected', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });

  await expect(phone.getByRole('radiogroup')).toHaveCount(6);
  await expect(getSelectedAnswers(phone)).toHaveCount(0);
});

test('the submit button marks the unanswered questions', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [4, 5]);

  await phone.tapButton('Answer 4 more to submit');

  await expect(phone.getText('Not answered')).toHaveCount(4);
  await expect(phone.getText('Not answered').first()).toBeInViewport();
});

test('a draft survives leaving the screen', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [4, 2, 5]);

  await phone.tapButton('Back');
  await phone.tapButton('Take survey');

  await expect(getSelectedAnswers(phone)).toHaveText(['4', '2', '5']);
});

test('a draft survives a restart', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [3]);
  await phone.getByRole('checkbox', 'Call box').tap();
  await expect(phone.getByRole('checkbox', 'Call box')).toBeChecked();

  await phone.launchApp(SURVEY_PATH);

  await expect(getSelectedAnswers(phone)).toHaveText(['3']);
  await expect(phone.getByRole('checkbox', 'Call box')).toBeChecked();
});

test('a survey that failed offline is submitted without answering again', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [5, 5, 5, 5, 5, 5]);
  await phone.network.goOffline();
  await phone.tapButton('Submit');
  await expect(phone.getText(/^Can't reach Whichdoor/)).toBeVisible();

  await phone.network.goOnline();
  await phone.tapButton('Submit');

  await expect(phone.getText(/^3 surveys/)).toBeVisible();
});

test('a retry after a lost response counts once', async ({ openApp }) => {
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [5, 5, 5, 5, 5, 5]);
  const restoreResponses = await phone.network.dropResponses(/^POST \/surveys/);
  await phone.tapButton('Submit');
  await expect(phone.getText(/^Can't reach Whichdoor/)).toBeVisible();

  restoreResponses();
  await phone.tapButton('Submit');

  await expect(phone.getText(/^3 surveys/)).toBeVisible();
});

test('a refusal by the server shows the next allowed date', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(429);
  const phone = await openApp({ path: SURVEY_PATH });
  await answerQuestions(phone, [5, 5, 5, 5, 5, 5]);
  await addSurvey(server, NEW_USER_EMAIL, 'bluebonnet');

  await phone.tapButton('Submit');

  await expect(phone.getText(/^You can rate it again on \w+ \d+, \d{4}/)).toBeVisible();
});

test('the search result shows the new score after a survey', async ({ openApp }) => {
  const phone = await openApp();
  await openSearchResult(phone, 'bluebonnet', 'Bluebonnet Commons');
  await phone.tapButton('Take survey');
  await answerQuestions(phone, [5, 5, 5, 5, 5, 5]);
  await phone.tapButton('Submit');
  await expect(phone.getText(/^3 surveys/)).toBeVisible();

  await phone.tapButton('Back');

  await expect(getCard(phone, 'Bluebonnet Commons')).toHaveAccessibleName(/Score 67 out of 100/);
});
