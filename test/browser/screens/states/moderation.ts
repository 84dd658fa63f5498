import { MODERATOR_EMAIL, PENDING_UPLOAD_IDS } from '../../support/demo-data';
import { OUTAGE_MESSAGE } from '../../support/network';
import { hideProperty, rejectUpload } from '../../support/server-setup';

const QUEUE_REQUESTS = /^GET \/uploads\/pending/;
const REVIEW_PATH = `/moderation/${PENDING_UPLOAD_IDS.mill}`;
const EDITOR_PATH = '/property/{oakRidge}/edit';

const STATES = [
  { name: 'moderation', path: '/moderation', expectedText: '3 waiting' },
  {
    name: 'moderation-empty',
    path: '/moderation',
    async beforeLaunch(_phone, { server }) {
      for (const id of Object.values(PENDING_UPLOAD_IDS)) await rejectUpload(server, id);
    },
    expectedText: 'All caught up',
  },
  {
    name: 'moderation-loading',
    path: '/moderation',
    beforeLaunch: (phone) => phone.network.holdRequests(QUEUE_REQUESTS),
    getLocator: (phone) => phone.getByRole('progressbar'),
  },
  {
    name: 'moderation-offline',
    path: '/moderation',
    beforeLaunch: (phone) => phone.network.goOffline(),
    expectedText: 'No connection',
  },
  { name: 'moderation-review', path: REVIEW_PATH, expectedText: 'Current map' },
  {
    name: 'moderation-review-new-property',
    path: `/moderation/${PENDING_UPLOAD_IDS.newProperty}`,
    expectedText: 'New property',
  },
  {
    name: 'moderation-review-error',
    path: REVIEW_PATH,
    beforeLaunch: (phone) => phone.network.rejectRequests(/approve$/),
    afterLaunch: (phone) => phone.tapButton('Approve'),
    expectedText: OUTAGE_MESSAGE,
  },
  {
    name: 'moderation-review-decided',
    path: REVIEW_PATH,
    beforeLaunch: (_phone, { server }) => rejectUpload(server, PENDING_UPLOAD_IDS.mill),
    expectedText: 'This upload was already rejected.',
  },
  {
    name: 'moderation-review-published',
    path: REVIEW_PATH,
    afterLaunch: (phone) => phone.tapButton('Approve'),
    expectedText: 'Map published',
  },
  {
    name: 'moderation-reject-sheet',
    path: REVIEW_PATH,
    async afterLaunch(phone) {
      await phone.tapButton('Reject');
      await phone.tapButton('Part is cut off');
    },
    expectedText: 'Why reject it?',
  },
  {
    name: 'moderation-hidden',
    path: '/moderation/hidden',
    beforeLaunch: (_phone, { server }) => hideProperty(server, 'cypress'),
    expectedText: 'Hidden',
  },
  {
    name: 'moderation-hidden-empty',
    path: '/moderation/hidden',
    expectedText: 'Nothing is hidden',
  },
  {
    name: 'moderation-hidden-detail',
    path: '/property/{juniper}',
    beforeLaunch: (_phone, { server }) => hideProperty(server, 'juniper'),
    expectedText: /^Hidden\./,
  },
  { name: 'property-editor-long-name', path: '/property/{cypress}/edit', expectedText: 'Name' },
  { name: 'property-editor-maps', path: EDITOR_PATH, expectedText: 'Make current' },
  {
    name: 'property-editor-hide-sheet',
    path: EDITOR_PATH,
    afterLaunch: (phone) => phone.tapButton('Hide this property'),
    expectedText: 'Hide this property?',
  },
  {
    name: 'property-editor-take-down-sheet',
    path: '/property/{juniper}/edit',
    afterLaunch: (phone) => phone.tapButton('Take down'),
    expectedText: 'Take this map down?',
  },
  { name: 'pin-editor-empty', path: '/property/{kingfisher}/pins', expectedText: 'Save 0 pins' },
  {
    name: 'pin-editor-overlap',
    path: '/property/{oakRidge}/pins',
    async afterLaunch(phone) {
      await phone.tapButton('Pin 12');
      await phone.fillField('Units', '1101-1116');
    },
    expectedText: /both list unit/,
  },
];

export const MODERATION_STATES = STATES.map((state) => ({
  phoneOptions: { email: MODERATOR_EMAIL },
  ...state,
}));
