import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, RoundButton, SearchField, Text, type IconName } from '@/components/ui';
import { getUnitLabels } from '@/lib/map/unit-labels';

import type { UnitSearch } from './useUnitSearch';

const MAX_UNIT_TEXT_LENGTH = 40;

interface SearchStatus {
  icon: IconName;
  title: string;
  detail: string;
}

function getSearchStatus({ queryText, match, activePin, activeIndex }: UnitSearch): SearchStatus {
  if (!queryText) {
    return { icon: 'locate', title: 'Find a unit', detail: 'Type what is on the label' };
  }
  if (!match || !activePin) {
    return {
      icon: 'help-circle',
      title: `No match for “${queryText}”`,
      detail: 'Check it, or try the building',
    };
  }
  const { title, detail } = getUnitLabels(match, activePin);
  const counter = match.pins.length > 1 ? `${activeIndex + 1} of ${match.pins.length}` : '';
  return { icon: 'location', title, detail: [counter, detail].filter(Boolean).join(' · ') };
}

export function UnitPanel({
  search,
  autoFocus,
}: {
  search: UnitSearch;
  autoFocus: boolean;
}): ReactNode {
  const { icon, title, detail } = getSearchStatus(search);
  const hasSeveralMatches = (search.match?.pins.length ?? 0) > 1;

  return (
    <>
      <View className="min-h-14 flex-row items-center gap-2.5">
        <Icon name={icon} size={24} color={search.match ? 'accent' : 'muted'} />
        <View accessible role="status" aria-live="polite" className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {detail !== '' && (
            <Text variant="detail" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {hasSeveralMatches && (
          <>
            <RoundButton
              icon="chevron-back"
              label="Previous match"
              onPress={() => search.moveActiveIndex(-1)}
            />
            <RoundButton
              icon="chevron-forward"
              label="Next match"
              onPress={() => search.moveActiveIndex(1)}
            />
          </>
        )}
      </View>
      <SearchField
        label="Unit or building"
        placeholder="Unit or building"
        valueClassName="font-bold text-[20px]"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        keyboardType="numbers-and-punctuation"
        maxLength={MAX_UNIT_TEXT_LENGTH}
        value={search.inputText}
        onChangeText={search.setInputText}
      />
    </>
  );
}
