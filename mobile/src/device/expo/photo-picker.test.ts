import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './photo-picker';

jest.mock('expo-image-picker');

describe.each([
  ['takePhoto', 'launchCameraAsync'],
  ['pickPhoto', 'launchImageLibraryAsync'],
  ['getPendingPhoto', 'getPendingResultAsync'],
])('%s', (method, pickerFunction) => {
  test("returns the photo's URI", async () => {
    const assets = [{ uri: 'file:///photo.heic', width: 0, height: 0 }];
    ImagePicker[pickerFunction].mockResolvedValue({ canceled: false, assets });

    expect(await expoPhotoPicker[method]()).toBe('file:///photo.heic');
  });

  test('returns null when the user cancels', async () => {
    ImagePicker[pickerFunction].mockResolvedValue({ canceled: true, assets: null });
    expect(await expoPhotoPicker[method]()).toBeNull();
  });
});

test.each([null, { code: 'ERR_FAILED' }])('the pending result %j has no photo', async (result) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await expoPhotoPicker.getPendingPhoto()).toBeNull();
});

test.each([true, false])('a camera permission with granted=%s is returned', async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await expoPhotoPicker.requestCameraPermission()).toBe(granted);
});
