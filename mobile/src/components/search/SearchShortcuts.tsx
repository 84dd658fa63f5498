import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { ChipButton, ChipRow } from '@/components/ui';
import { useLocation } from '@/hooks/useAccount';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { showToast } from '@/store/toast';

interface SearchShortcutsProps {
  isNearMe: boolean;
  onNearMe: () => void;
  onPaste: (text: string) => void;
}

export function SearchShortcuts({ isNearMe, onNearMe, onPaste }: SearchShortcutsProps): ReactNode {
  const { permission } = useLocation();
  const positionRequest = usePositionRequest(onNearMe);

  async function pasteAddress(): Promise<void> {
    // A denied clipboard read either rejects or, on iOS, resolves to an empty string.
    const clipboardText = await getStringAsync().catch(() => '');
    const lines = clipboardText.split('\n').map((line) => line.trim());
    const address = lines.filter(Boolean).join(', ');
    if (address) onPaste(address);
    else showToast({ message: 'Nothing to paste. Copy the address first.' });
  }

  return (
    <ChipRow>
      {permission !== 'denied' && (
        <ChipButton
          icon={positionRequest.isPending ? 'hourglass-outline' : 'navigate'}
          label="Near me"
          isActive={isNearMe}
          aria-busy={positionRequest.isPending}
          onPress={positionRequest.execute}
        />
      )}
      <ChipButton icon="clipboard-outline" label="Paste address" onPress={pasteAddress} />
    </ChipRow>
  );
}
