import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorNotice,
  Icon,
  Notice,
  RoundButton,
  Spinner,
  Text,
  TextButton,
} from '@/components/ui';
import { useServices } from '@/device/context';
import { useAccount } from '@/hooks/useAccount';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useRecord } from '@/hooks/useLocalData';
import { useSystemApps } from '@/hooks/useSystemApps';
import type { Photo } from '@/lib/offline/schemas';

export type PhotoSource = () => Promise<string | null>;

interface PhotoFieldProps {
  photo: Photo | null;
  loadPhoto: AsyncAction<[getPhotoUri: PhotoSource, rotationDegrees?: number]>;
}

function PhotoHint(): ReactNode {
  return (
    <View className="items-center gap-1.5 p-5">
      <Icon name="camera-outline" size={36} color="accent" />
      <Text variant="strong" className="text-center">
        Photograph the map board
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        Stand square to it and fill the frame, so every number can be read.
      </Text>
    </View>
  );
}

export function PhotoField({ photo, loadPhoto }: PhotoFieldProps): ReactNode {
  const { photoPicker } = useServices();
  const { openSettings } = useSystemApps();
  const file = useRecord(useAccount().localData.photoFiles, photo?.fileName ?? '');
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhoto(): Promise<string | null> {
    const isGranted = await photoPicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : null;
  }

  return (
    <View className="gap-2.5">
      <View className="min-h-52 justify-center overflow-hidden rounded-card bg-panel">
        {file && (
          <Image
            source={file.uri}
            accessible
            accessibilityLabel="Your photo"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {loadPhoto.isPending ? <Spinner /> : !file && <PhotoHint />}
        {file && (
          <View className="absolute bottom-2.5 right-2.5">
            <RoundButton
              isFloating
              icon="refresh"
              label="Rotate photo"
              onPress={() => loadPhoto.execute(async () => file.uri, 90)}
            />
          </View>
        )}
      </View>
      <ErrorNotice error={loadPhoto.error} />
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-outline"
          message="Allow camera in settings, or choose a photo from your library."
        >
          <TextButton label="Open settings" color="warning" onPress={openSettings} />
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          variant="tinted"
          icon="camera"
          label={file ? 'Retake' : 'Take photo'}
          onPress={() => loadPhoto.execute(takePhoto)}
        />
        <Button
          className="grow"
          variant="secondary"
          icon="images-outline"
          label="Choose photo"
          onPress={() => loadPhoto.execute(photoPicker.pickPhoto)}
        />
      </View>
    </View>
  );
}
