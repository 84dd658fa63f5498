import { createNoteConflict, getCard, saveNote, waitForOfflineMaps } from '../../support/actions';
import { DRIVER_EMAIL, DRIVER_NOTE } from '../../support/demo-data';

const DRIVER = { email: DRIVER_EMAIL };
const DETAIL_PATH = '/property/{oakRidge}';

export const SAVED_DATA_STATES = [
  {
    name: 'favorites',
    phoneOptions: DRIVER,
    afterLaunch: waitForOfflineMaps,
    expectedText: 'Saved offline',
  },
  { name: 'favorites-empty', path: '/favorites', expectedText: 'Save properties with the star' },
  {
    name: 'favorites-downloading-long-name',
    path: '/property/{cypress}',
    beforeLaunch: (phone) => phone.network.holdRequests(/^GET \/maps\/.*full/),
    async afterLaunch(phone) {
      await phone.tapButton('Save to My Properties');
      await phone.tapButton('Back');
      await phone.tapTab('My Properties');
    },
    expectedText: 'Saving map',
  },
  {
    name: 'favorites-editing',
    phoneOptions: DRIVER,
    path: '/favorites',
    async afterLaunch(phone) {
      await phone.tapButton('Edit');
      await phone.tapButton('Remove Juniper Court');
    },
    expectedText: 'Undo',
  },
  {
    name: 'favorites-offline',
    phoneOptions: DRIVER,
    async afterLaunch(phone) {
      await waitForOfflineMaps(phone);
      await phone.network.goOffline();
    },
    expectedText: /You're offline/,
  },
  {
    name: 'note',
    phoneOptions: DRIVER,
    path: DETAIL_PATH,
    afterLaunch: (phone) => phone.getText(DRIVER_NOTE).tap(),
    expectedText: /of 2,000 characters/,
  },
  {
    name: 'note-empty-long-name',
    path: '/property/{cypress}/note',
    expectedText: '0 of 2,000 characters',
  },
  {
    name: 'note-too-long',
    path: `${DETAIL_PATH}/note`,
    afterLaunch: (phone) => phone.fillField('Note', 'Use the east gate. '.repeat(110)),
    expectedText: /^Too long/,
  },
  {
    name: 'note-discard-sheet',
    path: DETAIL_PATH,
    async afterLaunch(phone) {
      await getCard(phone, 'My notes').tap();
      await phone.fillField('Note', 'Use the east gate');
      await phone.tapButton('Back');
    },
    expectedText: 'Discard your changes?',
  },
  {
    name: 'note-delete-sheet',
    phoneOptions: DRIVER,
    path: DETAIL_PATH,
    async afterLaunch(phone) {
      await phone.getText(DRIVER_NOTE).tap();
      await phone.tapButton('Delete note');
    },
    expectedText: 'Delete this note?',
  },
  {
    name: 'note-waiting-to-sync',
    path: DETAIL_PATH,
    beforeLaunch: (phone) => phone.network.holdRequests(/^PUT \/notes/),
    afterLaunch: (phone) => saveNote(phone, 'Use the east gate'),
    expectedText: 'Waiting to sync',
  },
  {
    name: 'note-conflict-sheet',
    path: DETAIL_PATH,
    async afterLaunch(phone, { addPhone }) {
      const otherPhone = await addPhone();
      await otherPhone.launchApp(DETAIL_PATH);
      await createNoteConflict({
        phone,
        losingText: 'Use the east gate',
        otherPhone,
        winningText: 'The east gate is closed',
      });
    },
    expectedText: "Your note wasn't saved",
  },
];
