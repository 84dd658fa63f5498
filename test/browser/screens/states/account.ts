import { paidPro } from '@whichdoor/server/entitlements/pro-policy';

import { latestCode, otherThan } from '../../../support/codes';
import { requestEmailCode, saveNote } from '../../support/actions';
import { DRIVER_EMAIL, MODERATOR_EMAIL } from '../../support/demo-data';
import { ALL_REQUESTS } from '../../support/network';
import { deleteAllSessions } from '../../support/server-setup';

const SIGNED_OUT = { email: null };

export const ACCOUNT_STATES = [
  { name: 'sign-in-welcome', phoneOptions: SIGNED_OUT, expectedText: 'Continue with phone' },
  {
    name: 'sign-in-session-expired',
    async beforeLaunch(_phone, { server, consoleMonitor }) {
      consoleMonitor.allowHttpStatus(401);
      await deleteAllSessions(server);
    },
    expectedText: /You were signed out/,
  },
  { name: 'sign-in-email', phoneOptions: SIGNED_OUT, path: '/email', expectedText: 'Send code' },
  {
    name: 'sign-in-email-offline',
    phoneOptions: SIGNED_OUT,
    path: '/email',
    beforeLaunch: (phone) => phone.network.goOffline(),
    async afterLaunch(phone) {
      await phone.fillField('Email', DRIVER_EMAIL);
      await phone.tapButton('Send code');
    },
    expectedText: /Can't reach Whichdoor/,
  },
  {
    name: 'sign-in-phone-invalid',
    phoneOptions: SIGNED_OUT,
    path: '/phone',
    async afterLaunch(phone) {
      await phone.fillField('Phone number', '555');
      await phone.tapButton('Send code');
    },
    expectedText: 'Enter a phone number with its area code.',
  },
  {
    name: 'sign-in-code',
    phoneOptions: SIGNED_OUT,
    async afterLaunch(phone) {
      await requestEmailCode(phone, DRIVER_EMAIL);
      await phone.fillField('Sign-in code', '481');
    },
    expectedText: 'Enter your code',
  },
  {
    name: 'sign-in-code-wrong',
    phoneOptions: SIGNED_OUT,
    async afterLaunch(phone, { server, consoleMonitor }) {
      consoleMonitor.allowHttpStatus(401);
      await requestEmailCode(phone, DRIVER_EMAIL);
      await phone.fillField('Sign-in code', otherThan(latestCode(server.inbox)));
    },
    expectedText: 'That code is wrong or has expired.',
  },
  {
    name: 'pro-required',
    phoneOptions: { hasPro: null },
    serverConfig: { proPolicy: paidPro },
    expectedText: 'Check again',
  },
  {
    name: 'pro-check-loading',
    phoneOptions: { hasPro: null },
    beforeLaunch: (phone) => phone.network.holdRequests(ALL_REQUESTS),
    getLocator: (phone) => phone.getByRole('progressbar'),
  },
  {
    name: 'pro-check-offline',
    phoneOptions: { hasPro: null },
    beforeLaunch: (phone) => phone.network.goOffline(),
    expectedText: "Couldn't check your purchase",
  },
  {
    name: 'settings',
    phoneOptions: { email: DRIVER_EMAIL },
    path: '/settings',
    expectedText: DRIVER_EMAIL,
  },
  {
    name: 'settings-moderator',
    phoneOptions: { email: MODERATOR_EMAIL },
    path: '/settings',
    expectedText: '3 uploads waiting',
  },
  {
    name: 'settings-bottom',
    path: '/settings',
    afterLaunch: (phone) => phone.getButton('Sign out').evaluate((row) => row.scrollIntoView()),
    expectedText: /^Whichdoor \d/,
  },
  {
    name: 'settings-clear-recents-sheet',
    path: '/settings',
    afterLaunch: (phone) => phone.tapButton(/^Offline storage/),
    expectedText: 'Clear recent properties?',
  },
  {
    name: 'settings-sign-out-sheet',
    path: '/property/{oakRidge}',
    async afterLaunch(phone) {
      await phone.network.holdRequests(/^PUT \/notes/);
      await saveNote(phone, 'Use the east gate');
      await phone.tapButton('Back');
      await phone.tapTab('Settings');
      await phone.tapButton('Sign out');
    },
    expectedText: 'Sign out anyway',
  },
  {
    name: 'settings-delete-account-sheet',
    path: '/settings',
    afterLaunch: (phone) => phone.tapButton('Delete account'),
    expectedText: 'Delete your account?',
  },
  { name: 'support', path: '/support', expectedText: 'Subject' },
  {
    name: 'support-no-mail-account-sheet',
    path: '/support',
    afterLaunch: (phone) => phone.tapButton('Send'),
    expectedText: 'Copy address',
  },
  {
    name: 'web-coverage',
    getUrl: (server) => `${server.apiUrl}/coverage?q=oak+ridge`,
    expectedText: /Oak Ridge Apartments/,
  },
  {
    name: 'web-privacy',
    getUrl: (server) => `${server.apiUrl}/privacy`,
    getLocator: (phone) => phone.getHeading(/Privacy/),
  },
  { name: 'not-found', path: '/no-such-screen', expectedText: 'Nothing here' },
];
