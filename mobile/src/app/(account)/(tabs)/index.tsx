import { useDeferredValue, useState, type ReactNode } from 'react';

import { PropertySearchField } from '@/components/search/PropertySearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchShortcuts } from '@/components/search/SearchShortcuts';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui';
import { useLocation } from '@/hooks/useAccount';
import { useOnScreenActive } from '@/hooks/useIsScreenActive';

export default function SearchRoute(): ReactNode {
  const [inputText, setInputText] = useState('');
  const [isNearMe, setIsNearMe] = useState(false);
  const deferredText = useDeferredValue(inputText);
  useOnScreenActive(useLocation().refreshPosition);

  function searchByText(text: string): void {
    setInputText(text);
    setIsNearMe(false);
  }

  function searchNearMe(): void {
    setInputText('');
    setIsNearMe(true);
  }

  return (
    <Screen>
      <TabHeader title="Find a property">
        <PropertySearchField value={inputText} onChangeText={searchByText} />
        <SearchShortcuts isNearMe={isNearMe} onNearMe={searchNearMe} onPaste={searchByText} />
        <OfflineBanner detail="Searching saved and recent properties only." />
      </TabHeader>
      <SearchResults inputText={deferredText} isNearMe={isNearMe} />
    </Screen>
  );
}
