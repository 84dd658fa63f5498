import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { Upload } from '@whichdoor/core/api/uploads';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ApiImage } from '@/components/map/ApiImage';
import { OverlayLabel, ScalingPressable, Text } from '@/components/ui';
import { openPropertyScreen, openUploadPhoto } from '@/lib/navigation';

interface ImageTileProps {
  label: string;
  thumbPath: string;
  imagePath: string;
  aspectRatio: number;
  onPress: () => void;
}

function ImageTile({
  label,
  thumbPath,
  imagePath,
  aspectRatio,
  onPress,
}: ImageTileProps): ReactNode {
  return (
    <ScalingPressable containerClassName="flex-1" className="gap-1.5" onPress={onPress}>
      <Text variant="label">{label}</Text>
      <View className="overflow-hidden rounded-control bg-panel" style={{ aspectRatio }}>
        <ApiImage path={thumbPath} contentFit="contain" />
        <ApiImage path={imagePath} contentFit="contain" />
        <View className="absolute bottom-1.5 right-1.5">
          <OverlayLabel icon="expand" label="Zoom" />
        </View>
      </View>
    </ScalingPressable>
  );
}

export function PhotoComparison({
  upload,
  property,
}: {
  upload: Upload;
  property: PropertySummary | null;
}): ReactNode {
  const aspectRatio = property?.currentMap ? 0.9 : Math.max(1, upload.width / upload.height);
  return (
    <View className="flex-row gap-2.5">
      <ImageTile
        label="New photo"
        thumbPath={upload.thumbUrl}
        imagePath={upload.imageUrl}
        aspectRatio={aspectRatio}
        onPress={() => openUploadPhoto(upload.id)}
      />
      {property?.currentMap && (
        <ImageTile
          label="Current map"
          thumbPath={property.currentMap.urls.thumb}
          imagePath={property.currentMap.urls.preview}
          aspectRatio={aspectRatio}
          onPress={() => openPropertyScreen(property.id, 'map')}
        />
      )}
    </View>
  );
}
