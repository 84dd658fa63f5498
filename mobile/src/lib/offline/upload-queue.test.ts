import { UPLOADS_PER_DAY } from '@whichdoor/core/limits';
import { purgeCache } from '@whichdoor/test/app/fake-file-system';
import { createImageFile } from '@whichdoor/test/app/fake-image-manipulator';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime } from '@whichdoor/test/app/time';
import { DAY, HOUR, MINUTE } from '@whichdoor/test/support/clock';

import { discardDraft, setDraftPhoto, submitDraft } from './upload-draft';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
});

const listQueuedUploads = () =>
  phone.localData.queuedUploads.entries().map(([id, upload]) => ({ id, ...upload }));
const listServerUploads = async () => (await server.driverApi.listUploads()).items;

describe('an upload submitted offline', () => {
  beforeEach(async () => {
    phone.network.setConnected(false);
    await phone.submitUpload(property);
  });

  test('becomes pending on reconnect', async () => {
    await phone.reconnect();

    expect(await listServerUploads()).toMatchObject([
      { propertyId: property.id, status: 'pending' },
    ]);
  });

  test('leaves no record or file once it is sent', async () => {
    await phone.reconnect();

    expect(listQueuedUploads()).toEqual([]);
    expect(phone.documents.listFileNames()).toEqual([]);
  });

  test('survives a restart with a purged cache and a changed documents path', async () => {
    purgeCache();
    phone.documents.changePath();
    await phone.restartApp();

    await phone.reconnect();

    expect(await listServerUploads()).toHaveLength(1);
  });

  test('can be cancelled', async () => {
    await phone.account.uploadQueue.cancelUpload(listQueuedUploads()[0].id);
    await phone.reconnect();

    expect(await listServerUploads()).toEqual([]);
    expect(phone.documents.listFileNames()).toEqual([]);
  });

  test('reports a photo that has disappeared', async () => {
    phone.documents.deleteAllFiles();
    await phone.restartApp();

    expect(listQueuedUploads()[0].permanentError).toBe('The photo is no longer on this phone.');
  });

  test('keeps the reason when it is rejected', async () => {
    await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });

    await phone.reconnect();

    expect(listQueuedUploads()[0].permanentError).toBe('That property is no longer listed.');
  });

  test('blocks no other when it is rejected', async () => {
    const otherProperty = await server.addMappedProperty();
    await phone.submitUpload(otherProperty);
    await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });

    await phone.reconnect();

    expect(await listServerUploads()).toMatchObject([{ propertyId: otherProperty.id }]);
  });

  test('keeps its photo when the draft of an interrupted submission is discarded', async () => {
    await phone.localData.uploadDraft.update({ photo: listQueuedUploads()[0].photo });

    await discardDraft(phone.localData);
    await phone.reconnect();

    expect(await listServerUploads()).toHaveLength(1);
  });
});

describe('an upload in flight', () => {
  let transfer;

  beforeEach(async () => {
    phone.network.interceptRequests('sendUpload', (_send, _input, photo) => {
      transfer = photo;
      return new Promise(() => {});
    });
    await phone.submitUpload(property);
  });

  test('does not delay a note', async () => {
    await phone.saveNote(property, 'North gate');
    expect((await server.driverApi.listNotes()).items).toHaveLength(1);
  });

  test('reports its progress', () => {
    transfer.onProgress(0.4);
    expect(phone.account.uploadQueue.progressStore.getState().fraction).toBe(0.4);
  });

  test('is aborted when it is cancelled', async () => {
    await phone.account.uploadQueue.cancelUpload(listQueuedUploads()[0].id);
    expect(transfer.signal.aborted).toBe(true);
  });

  test('is aborted at sign-out', async () => {
    await phone.session.signOut(phone.account);
    expect(transfer.signal.aborted).toBe(true);
  });
});

test('a response lost after the write does not duplicate the upload', async () => {
  phone.network.dropNextResponse('sendUpload');

  await phone.submitUpload(property);
  await advanceTime(MINUTE);

  expect(phone.network.countRequests('sendUpload')).toBe(2);
  expect(await listServerUploads()).toHaveLength(1);
});

describe('an upload over the daily limit', () => {
  beforeEach(async () => {
    for (let count = 0; count <= UPLOADS_PER_DAY; count += 1) await phone.submitUpload(property);
  });

  test('stays queued with the time at which the limit resets', () => {
    expect(listQueuedUploads()).toMatchObject([
      { retryAt: Date.now() + DAY, permanentError: null },
    ]);
  });

  test('is not transferred again before the limit resets', async () => {
    await advanceTime(DAY - HOUR);
    expect(phone.network.countRequests('sendUpload')).toBe(UPLOADS_PER_DAY + 1);
  });

  test('is sent within five minutes of the reset', async () => {
    await advanceTime(DAY + 5 * MINUTE);
    expect(await listServerUploads()).toHaveLength(UPLOADS_PER_DAY + 1);
  });
});

describe('the draft', () => {
  beforeEach(async () => {
    await phone.localData.uploadDraft.update({ property, comment: 'New board' });
    await setDraftPhoto(phone.localData, createImageFile());
  });

  test('deletes the previous photo when it is retaken', async () => {
    await setDraftPhoto(phone.localData, createImageFile());

    const { photo } = phone.localData.uploadDraft.get();
    expect(phone.documents.listFileNames()).toEqual([photo.fileName]);
  });

  test('is kept when the upload cannot be queued', async () => {
    const draft = phone.localData.uploadDraft.get();
    phone.storage.isFull = true;

    const submission = submitDraft(phone.localData, phone.account.uploadQueue);

    await expect(submission).rejects.toThrow('Free up some space');
    expect(phone.localData.uploadDraft.get()).toEqual(draft);
  });
});
