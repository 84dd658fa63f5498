import type { Resident } from '@whichdoor/core/api/residents';
import { formatPhone } from '@whichdoor/core/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PropertyCard } from '@/components/property/PropertyCard';
import { Button, Card, Tag, Text } from '@/components/ui';
import { useSystemApps } from '@/hooks/useSystemApps';
import { formatFullAddress } from '@/lib/format';
import { getResidentUnitQuery } from '@/lib/map/unit-labels';
import { openProperty } from '@/lib/navigation';

import { GateCode } from './GateCode';
import { ResidentMap } from './ResidentMap';
import { UnitTiles } from './UnitTiles';

function formatResidentAddress({ street, city, region, postalCode, property }: Resident): string {
  const locality = city === null && property ? property : { city, region, postalCode };
  return formatFullAddress({ ...locality, street });
}

export function ResidentProfile({ resident }: { resident: Resident }): ReactNode {
  const { openDialer, openDirections } = useSystemApps();
  const { firstName, gateCode, deliveryNotes, phone, property } = resident;
  const address = formatResidentAddress(resident);
  const destination = property ? { label: property.name, position: property } : { label: address };

  return (
    <View className="gap-2.5">
      <View>
        <Text role="heading" variant="section">
          Deliver to {firstName}
        </Text>
        <Text variant="detail" color="muted">
          {address}
        </Text>
      </View>
      <UnitTiles resident={resident} />
      {gateCode !== null && <GateCode code={gateCode} />}
      {deliveryNotes !== null && (
        <Card className="gap-0.5 px-3.5 py-2.5">
          <Text variant="caption" color="muted">
            Delivery notes
          </Text>
          <Text>{deliveryNotes}</Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          variant="secondary"
          icon="call"
          label={formatPhone(phone)}
          aria-label={`Call ${formatPhone(phone)}`}
          onPress={() => openDialer(phone)}
        />
        <Button
          className="grow"
          icon="navigate"
          label="Navigate"
          onPress={() => openDirections(destination)}
        />
      </View>
      {property && (
        <>
          <ResidentMap property={property} unit={getResidentUnitQuery(resident)} />
          <PropertyCard
            property={property}
            tag={<Tag tone="accent" label="Property details" />}
            onPress={() => openProperty(property.id)}
          />
        </>
      )}
    </View>
  );
}
