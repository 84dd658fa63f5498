import { answerQuestions, getCard, waitForOfflineMaps } from '../../support/actions';
import { DRIVER_EMAIL, NEW_USER_EMAIL, UNKNOWN_ID } from '../../support/demo-data';
import { OUTAGE_MESSAGE } from '../../support/network';
import { addSurvey } from '../../support/server-setup';

const DETAIL_REQUESTS = /^GET \/properties\//;
const IMAGE_REQUESTS = /^GET \/maps\//;

async function submitSurvey(phone) {
  await answerQuestions(phone, [5, 4, 5, 3, 5, 4]);
  await phone.getByRole('checkbox', 'Gate').tap();
  await phone.tapButton('Submit');
}

export const PROPERTY_STATES = [
  {
    name: 'detail',
    phoneOptions: { email: DRIVER_EMAIL },
    path: '/property/{oakRidge}',
    expectedText: 'Find a unit',
  },
  { name: 'detail-score', path: '/property/{oakRidge}', expectedText: 'Take survey' },
  {
    name: 'detail-bottom',
    path: '/property/{mill}',
    expectedText: 'Report a problem with this map',
  },
  { name: 'detail-unit', path: '/property/{oakRidge}?unit=1204', expectedText: 'Show unit' },
  { name: 'detail-long-name', path: '/property/{cypress}', expectedText: 'Find a unit' },
  { name: 'detail-no-map', path: '/property/{cedarBend}', expectedText: 'No map yet. Upload one' },
  {
    name: 'detail-broken-image',
    path: '/property/{juniper}',
    beforeLaunch: (phone) => phone.network.rejectRequests(IMAGE_REQUESTS),
    expectedText: "This map didn't load",
  },
  {
    name: 'detail-loading',
    path: '/property/{oakRidge}',
    beforeLaunch: (phone) => phone.network.holdRequests(DETAIL_REQUESTS),
    getLocator: (phone) => phone.getByRole('progressbar'),
  },
  {
    name: 'detail-error',
    path: '/property/{oakRidge}',
    beforeLaunch: (phone) => phone.network.rejectRequests(DETAIL_REQUESTS),
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'detail-not-found',
    path: `/property/${UNKNOWN_ID}`,
    beforeLaunch: (_phone, { consoleMonitor }) => consoleMonitor.allowHttpStatus(404),
    expectedText: 'That property is no longer listed.',
  },
  {
    name: 'detail-offline',
    phoneOptions: { email: DRIVER_EMAIL },
    async afterLaunch(phone) {
      await waitForOfflineMaps(phone);
      await phone.network.goOffline();
      await getCard(phone, 'Heron Point').tap();
    },
    expectedText: "You're offline. Showing what's saved.",
  },
  {
    name: 'detail-offline-not-saved',
    path: '/property/{oakRidge}',
    beforeLaunch: (phone) => phone.network.goOffline(),
    expectedText: 'No connection',
  },
  { name: 'viewer-long-name', path: '/property/{cypress}/map', expectedText: 'Find a unit' },
  { name: 'viewer-unit', path: '/property/{oakRidge}/map?unit=1204', expectedText: 'Building 12' },
  {
    name: 'viewer-guess',
    path: '/property/{mill}/map?unit=1204',
    expectedText: 'Probably building 12',
  },
  {
    name: 'viewer-several-matches',
    path: '/property/{twinCreeks}/map?unit=204',
    expectedText: /^1 of 2/,
  },
  { name: 'viewer-no-match', path: '/property/{juniper}/map?unit=9999', expectedText: /^No match/ },
  { name: 'viewer-no-pins', path: '/property/{kingfisher}/map', expectedText: 'Kingfisher Cove' },
  {
    name: 'viewer-broken-image',
    path: '/property/{juniper}/map',
    beforeLaunch: (phone) => phone.network.rejectRequests(IMAGE_REQUESTS),
    expectedText: "This map didn't load",
  },
  {
    name: 'survey-long-name',
    path: '/property/{cypress}/survey',
    afterLaunch: (phone) => answerQuestions(phone, [4]),
    expectedText: 'Answer 5 more to submit',
  },
  {
    name: 'survey-missing-answers',
    path: '/property/{oakRidge}/survey',
    async afterLaunch(phone) {
      await answerQuestions(phone, [4, 5]);
      await phone.tapButton('Answer 4 more to submit');
    },
    expectedText: 'Not answered',
  },
  {
    name: 'survey-error',
    path: '/property/{oakRidge}/survey',
    beforeLaunch: (phone) => phone.network.rejectRequests(/^POST \/surveys/),
    afterLaunch: submitSurvey,
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'survey-submitted',
    path: '/property/{bluebonnet}/survey',
    afterLaunch: submitSurvey,
    expectedText: /^Thanks!/,
  },
  {
    name: 'survey-limit',
    path: '/property/{oakRidge}/survey',
    beforeLaunch: (_phone, { server }) => addSurvey(server, NEW_USER_EMAIL, 'oakRidge'),
    expectedText: /You can rate it again/,
  },
];
