import { searchProperties, waitForOfflineMaps } from '../../support/actions';
import { DRIVER_EMAIL } from '../../support/demo-data';
import { OUTAGE_MESSAGE } from '../../support/network';

const SEARCH_REQUESTS = /^GET \/properties\?/;

export const SEARCH_STATES = [
  { name: 'search', expectedText: 'Newly mapped' },
  {
    name: 'search-loading',
    beforeLaunch: (phone) => phone.network.holdRequests(SEARCH_REQUESTS),
    getLocator: (phone) => phone.getByRole('progressbar'),
  },
  {
    name: 'search-error',
    beforeLaunch: (phone) => phone.network.rejectRequests(SEARCH_REQUESTS),
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'search-error-saved-results',
    phoneOptions: { email: DRIVER_EMAIL },
    beforeLaunch: (phone) => phone.network.rejectRequests(SEARCH_REQUESTS),
    expectedText: 'Showing saved properties only',
  },
  {
    name: 'search-empty-database',
    serverConfig: { template: null },
    expectedText: 'No map yet. Upload one',
  },
  {
    name: 'search-near-me',
    afterLaunch: (phone) => phone.tapButton('Near me'),
    expectedText: 'Closest to you',
  },
  {
    name: 'search-recent-long-name',
    path: '/property/{cypress}',
    async afterLaunch(phone) {
      await phone.getButton('Find a unit').waitFor();
      await phone.tapButton('Back');
    },
    expectedText: 'Recently opened',
  },
  {
    name: 'search-results',
    afterLaunch: (phone) => searchProperties(phone, 'magnolia'),
    expectedText: 'Magnolia Park II',
  },
  {
    name: 'search-close-matches',
    afterLaunch: (phone) => phone.fillField('Search properties', '4300 Oak Ridge Dr'),
    expectedText: 'Closest matches',
  },
  {
    name: 'search-no-results',
    afterLaunch: (phone) => phone.fillField('Search properties', 'Zyzzyva'),
    expectedText: 'No map yet. Upload one',
  },
  {
    name: 'search-offline',
    phoneOptions: { email: DRIVER_EMAIL },
    async afterLaunch(phone) {
      await waitForOfflineMaps(phone);
      await phone.network.goOffline();
      await phone.launchApp();
    },
    expectedText: 'Saved on this phone',
  },
  {
    name: 'search-offline-empty',
    beforeLaunch: (phone) => phone.network.goOffline(),
    expectedText: 'Nothing saved yet',
  },
];
