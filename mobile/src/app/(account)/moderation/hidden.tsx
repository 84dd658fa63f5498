import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PropertyCard } from '@/components/property/PropertyCard';
import { QueryList } from '@/components/shell/QueryList';
import { BackHeader, Button, EmptyState, Screen, Tag } from '@/components/ui';
import { useHiddenProperties } from '@/lib/api/moderation';
import { openProperty } from '@/lib/navigation';

export default function HiddenPropertiesRoute(): ReactNode {
  const query = useHiddenProperties();
  return (
    <Screen>
      <BackHeader title="Hidden properties" fallbackHref="/settings" />
      <QueryList
        query={query}
        renderItem={(property) => (
          <PropertyCard
            property={property}
            tag={<Tag icon="eye-off-outline" label="Hidden" />}
            onPress={() => openProperty(property.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="eye"
            title="Nothing is hidden"
            message="To hide a property, open it and choose Edit property."
          >
            <Button
              variant="secondary"
              icon="search"
              label="Go to Search"
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
