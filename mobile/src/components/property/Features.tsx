import { FEATURES, type Feature } from '@whichdoor/core/features';
import type { ReactNode } from 'react';

import { Chip, ChipButton, ChipRow, type IconName } from '@/components/ui';
import { triggerHaptic } from '@/lib/haptics';

const FEATURE_CHIPS: Record<Feature, { label: string; icon: IconName }> = {
  elevator: { label: 'Elevator', icon: 'swap-vertical' },
  package_lockers: { label: 'Package lockers', icon: 'cube-outline' },
  gate: { label: 'Gate', icon: 'lock-closed-outline' },
  call_box: { label: 'Call box', icon: 'call-outline' },
  package_room: { label: 'Package room', icon: 'file-tray-stacked-outline' },
  leasing_office: { label: 'Leasing office', icon: 'business-outline' },
  visitor_parking: { label: 'Visitor parking', icon: 'car-outline' },
  loading_zone: { label: 'Loading zone', icon: 'bus-outline' },
  stairs_only: { label: 'Stairs only', icon: 'footsteps-outline' },
};

export function FeatureChips({ features }: { features: Feature[] }): ReactNode {
  if (features.length === 0) return null;
  return (
    <ChipRow>
      {features.map((feature) => (
        <Chip key={feature} {...FEATURE_CHIPS[feature]} />
      ))}
    </ChipRow>
  );
}

interface FeaturePickerProps {
  selected: Feature[];
  onChange: (features: Feature[]) => void;
}

export function FeaturePicker({ selected, onChange }: FeaturePickerProps): ReactNode {
  function toggleFeature(feature: Feature): void {
    triggerHaptic();
    const others = selected.filter((other) => other !== feature);
    onChange(selected.includes(feature) ? others : [...others, feature]);
  }

  return (
    <ChipRow>
      {FEATURES.map((feature) => {
        const { label, icon } = FEATURE_CHIPS[feature];
        const isSelected = selected.includes(feature);
        return (
          <ChipButton
            key={feature}
            role="checkbox"
            aria-checked={isSelected}
            label={label}
            icon={isSelected ? 'checkmark' : icon}
            isActive={isSelected}
            onPress={() => toggleFeature(feature)}
          />
        );
      })}
    </ChipRow>
  );
}
