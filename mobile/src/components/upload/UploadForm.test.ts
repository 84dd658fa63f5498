import { screen } from '@testing-library/react-native';
import { UPLOADS_PER_DAY } from '@whichdoor/core/limits';
import { createImageFile } from '@whichdoor/test/app/fake-image-manipulator';
import { performAction, pressButton } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty({ name: 'Oak Ridge' });
  phone = await createSignedInPhone(server);
});

async function openForm(draft = { property }) {
  await phone.localData.uploadDraft.update(draft);
  await renderApp(phone);
  await openRoute('/upload');
}

async function submitPhoto() {
  await pressButton('Take photo');
  await pressButton('Submit');
}

test('a denied camera is explained', async () => {
  phone.services.photoPicker.requestCameraPermission.mockResolvedValue(false);
  await openForm();

  await pressButton('Take photo');
  expect(screen.getByText(/Allow camera in settings/)).toBeOnTheScreen();
});

test('the library works after the camera was denied', async () => {
  phone.services.photoPicker.requestCameraPermission.mockResolvedValue(false);
  await openForm();
  await pressButton('Take photo');

  await pressButton('Choose photo');
  expect(screen.getByRole('button', { name: 'Rotate photo' })).toBeOnTheScreen();
});

test('a 600 px photo is refused', async () => {
  const uri = createImageFile({ width: 600, height: 450 });
  phone.services.photoPicker.pickPhoto.mockResolvedValue(uri);
  await openForm();
  await pressButton('Choose photo');

  expect(screen.getByText('Photo too small to read')).toBeOnTheScreen();
});

test('the form reopens with its draft after Android killed the app behind the camera', async () => {
  await phone.localData.uploadDraft.update({ property, comment: 'New board' });
  phone.services.photoPicker.getPendingPhoto.mockResolvedValueOnce(createImageFile());

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Rotate photo' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('New board')).toBeOnTheScreen();
});

test('an offline upload is shown as queued, and as pending after reconnecting', async () => {
  phone.network.setConnected(false);
  await openForm();
  await submitPhoto();
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await performAction(phone.reconnect);

  expect(screen.getByText('Pending review')).toBeOnTheScreen();
});

test('an upload over the daily limit shows the limit message', async () => {
  for (let count = 0; count < UPLOADS_PER_DAY; count += 1) await phone.submitUpload(property);
  await openForm();
  await submitPhoto();

  expect(screen.getByText(/Daily upload limit reached\./)).toBeOnTheScreen();
});

test('a new property gets the position at the tap, not at sending', async () => {
  const { getPosition } = phone.services.locationProvider;
  phone.network.setConnected(false);
  await openForm({ newProperty: { name: 'Elm Court', address: '1 Elm St', position: null } });
  getPosition.mockResolvedValue({ lat: 30.1, lng: -97.1 });
  await pressButton("I'm at this property", 'checkbox');
  await submitPhoto();

  getPosition.mockResolvedValue({ lat: 31, lng: -98 });
  await performAction(phone.reconnect);

  expect((await server.driverApi.listUploads()).items).toMatchObject([{ lat: 30.1, lng: -97.1 }]);
});

test('a new property without an address shows the error at that field', async () => {
  await openForm({ newProperty: { name: 'Elm Terrace', address: '', position: null } });
  await submitPhoto();

  expect(screen.getByText('Enter the street and city.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter the name on the sign.')).toBeNull();
});

test("opening the form from another property keeps an unsent photo's property", async () => {
  await openForm();
  await pressButton('Take photo');
  await pressButton('Back');

  await openRoute(`/property/${server.addProperty({ name: 'Elm Terrace' })}`);
  await pressButton('Upload a map');

  expect(screen.getByRole('button', { name: /Tap to change/ })).toHaveTextContent(/Oak Ridge/);
});
