import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useAccount';
import { useOpenUpload } from '@/hooks/useOpenUpload';
import { usePalette } from '@/theme/palette';

interface MapPlaceholderProps {
  property: PropertySummary;
  reason: 'noMap' | 'loadError';
}

/** Fills its parent. */
export function MapPlaceholder({ property, reason }: MapPlaceholderProps): ReactNode {
  const palette = usePalette();
  const { openUploadForProperty } = useOpenUpload();
  const isOnline = useIsOnline();
  const isWaitingForNetwork = reason === 'loadError' && !isOnline;
  const uploadPrompt = reason === 'noMap' ? 'No map yet. Upload one' : "This map didn't load";

  return (
    <View
      className="absolute inset-0 items-center justify-center gap-2.5 px-gutter"
      style={{ backgroundColor: palette.panel }}
    >
      <Icon
        name={isWaitingForNetwork ? 'cloud-offline-outline' : 'map-outline'}
        size={32}
        color="muted"
      />
      <Text variant="strong" maxFontSizeMultiplier={1.4} className="text-center">
        {isWaitingForNetwork ? 'This map will load when your signal is back' : uploadPrompt}
      </Text>
      {!isWaitingForNetwork && (
        <Button
          className="min-w-48"
          icon="camera"
          label="Upload a map"
          onPress={() => openUploadForProperty(property)}
        />
      )}
    </View>
  );
}
