import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../services';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function getPickedUri(result: ImagePicker.ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const expoPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(getPickedUri),
  pickPhoto: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(getPickedUri),
  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getPickedUri(result) : null;
  },
};
