import { UPLOAD_TERMS } from '@whichdoor/core/messages';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, ScalingPressable, Sheet, Text } from '@/components/ui';

export function UploadTerms(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ScalingPressable className="min-h-12 justify-center" onPress={() => setIsOpen(true)}>
        <Text variant="detail" color="muted">
          Your photo will be shared with other drivers.{' '}
          <Text variant="label" color="accent-text">
            Upload&nbsp;terms
          </Text>
        </Text>
      </ScalingPressable>
      {isOpen && (
        <Sheet title="Upload terms" onClose={closeSheet}>
          {UPLOAD_TERMS.map((term) => (
            <View key={term} className="flex-row gap-2.5">
              <Icon name="checkmark-circle" size={22} color="accent" />
              <Text className="flex-1">{term}</Text>
            </View>
          ))}
          <Button variant="secondary" className="mt-2" label="Got it" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
