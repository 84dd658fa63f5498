import { LOOKUPS_PER_HOUR } from '@whichdoor/core/limits';

import { lookUpResident } from '../../support/actions';
import { GATE_CODE, NEW_USER_EMAIL, RES_IDS } from '../../support/demo-data';
import { OUTAGE_MESSAGE } from '../../support/network';
import { consumeLookups } from '../../support/server-setup';

const LOOKUP_REQUESTS = /^GET \/resident\//;

const STATES = [
  { name: 'resid', expectedText: 'Look up' },
  {
    name: 'resid-loading',
    beforeLaunch: (phone) => phone.network.holdRequests(LOOKUP_REQUESTS),
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.complete),
    getLocator: (phone) => phone.page.locator('[aria-busy="true"]'),
  },
  {
    name: 'resid-found',
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.complete),
    expectedText: 'Deliver to Maya',
  },
  {
    name: 'resid-gate-code',
    async afterLaunch(phone) {
      await lookUpResident(phone, RES_IDS.complete);
      await phone.tapButton(/^Gate code/);
    },
    expectedText: GATE_CODE,
  },
  {
    name: 'resid-map',
    async afterLaunch(phone) {
      await lookUpResident(phone, RES_IDS.complete);
      await phone.tapButton('Show on map');
    },
    expectedText: 'Units 1201-1216',
  },
  {
    name: 'resid-few-fields',
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.groundFloor),
    expectedText: 'Deliver to Andrés',
  },
  {
    name: 'resid-no-map',
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.noMap),
    expectedText: 'No map yet. Upload one',
  },
  {
    name: 'resid-no-property',
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.noProperty),
    expectedText: 'Deliver to Sam',
  },
  {
    name: 'resid-malformed',
    afterLaunch: (phone) => lookUpResident(phone, 'K7P'),
    expectedText: 'A ResID has 6 to 10 letters and digits.',
  },
  {
    name: 'resid-not-found-low-quota',
    async afterLaunch(phone, { server, consoleMonitor }) {
      consoleMonitor.allowHttpStatus(404);
      await consumeLookups(server, NEW_USER_EMAIL, LOOKUPS_PER_HOUR - 4);
      await lookUpResident(phone, RES_IDS.inactive);
    },
    expectedText: '3 lookups left this hour',
  },
  {
    name: 'resid-limit',
    async afterLaunch(phone, { server, consoleMonitor }) {
      consoleMonitor.allowHttpStatus(429);
      await consumeLookups(server, NEW_USER_EMAIL, LOOKUPS_PER_HOUR);
      await lookUpResident(phone, RES_IDS.complete);
    },
    expectedText: /^Lookup limit reached/,
  },
  {
    name: 'resid-error',
    beforeLaunch: (phone) => phone.network.rejectRequests(LOOKUP_REQUESTS),
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.complete),
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'resid-offline',
    beforeLaunch: (phone) => phone.network.goOffline(),
    afterLaunch: (phone) => lookUpResident(phone, RES_IDS.complete),
    expectedText: /needs a connection/,
  },
];

export const RESID_STATES = STATES.map((state) => ({ path: '/resid', ...state }));
