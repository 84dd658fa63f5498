import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, PressableCard, Text } from '@/components/ui';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { triggerHaptic } from '@/lib/haptics';

/** A fixed length, so that the mask does not reveal the length of the code. */
const CODE_MASK = '••••';

export function GateCode({ code }: { code: string }): ReactNode {
  const isScreenActive = useIsScreenActive();
  const [isRevealed, setIsRevealed] = useState(false);
  // Reset during render, so the app switcher's snapshot does not wait for an effect.
  if (isRevealed && !isScreenActive) setIsRevealed(false);

  function toggleCode(): void {
    triggerHaptic();
    setIsRevealed(!isRevealed);
  }

  return (
    <PressableCard
      className="flex-row items-center gap-3 px-3.5 pb-1.5 pt-2.5"
      onPress={toggleCode}
    >
      <Icon name="keypad-outline" size={24} color="accent-text" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          Gate code
        </Text>
        <Text variant="hero">{isRevealed ? code : CODE_MASK}</Text>
      </View>
      <Text variant="label" color="accent-text">
        {isRevealed ? 'Tap to hide' : 'Tap to reveal'}
      </Text>
    </PressableCard>
  );
}
