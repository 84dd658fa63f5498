import type { Position } from '@whichdoor/core/api/fields';
import type { PropertySummary } from '@whichdoor/core/api/properties';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { BackHeader, MenuGroup, MenuRow, Screen } from '@/components/ui';
import { usePropertySearch } from '@/hooks/usePropertySearch';
import { useRecentProperties } from '@/hooks/useSavedProperties';

import { PropertySearchField } from './PropertySearchField';
import { ResultList } from './ResultList';
import { buildResultListRows } from './rows';

const PICKER_TITLE = 'Which property?';

export interface PropertyPickerProps {
  position: Position | null;
  onSelect: (property: PropertySummary) => void;
  onCreate: (inputText: string) => void;
  onClose: () => void;
}

export function PropertyPicker({
  position,
  onSelect,
  onCreate,
  onClose,
}: PropertyPickerProps): ReactNode {
  const [inputText, setInputText] = useState('');
  const search = usePropertySearch(useDeferredValue(inputText), position);
  const recents = useRecentProperties();

  function handleSelect(property: PropertySummary): void {
    onSelect(property);
    onClose();
  }

  function handleCreate(): void {
    onCreate(inputText.trim());
    onClose();
  }

  const header = (
    <MenuGroup>
      <MenuRow
        icon="add"
        title="Add a new property"
        detail="If it isn't listed yet"
        onPress={handleCreate}
      />
    </MenuGroup>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={PICKER_TITLE}
      onRequestClose={onClose}
    >
      <Screen>
        <BackHeader title={PICKER_TITLE} onBack={onClose} />
        <View className="gap-3 px-gutter pb-3">
          <PropertySearchField value={inputText} onChangeText={setInputText} />
          <OfflineBanner detail="Only saved properties are listed." />
        </View>
        <ResultList
          search={search}
          rows={buildResultListRows(search, recents, position)}
          header={header}
          onSelect={handleSelect}
        />
      </Screen>
    </Modal>
  );
}
