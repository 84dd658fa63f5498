import { zodResolver } from '@hookform/resolvers/zod';
import type { Property, PropertyDetails } from '@whichdoor/core/api/properties';
import { inListedOrder } from '@whichdoor/core/features';
import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FeaturePicker } from '@/components/property/Features';
import { useUnsavedChangesGuard } from '@/components/shell/useUnsavedChangesGuard';
import { ScrollScreen, SubmitButton, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { updateProperty } from '@/lib/api/moderation';
import { buildPropertyHref } from '@/lib/navigation';
import { getFormValuesFromProperty, propertyFormSchema } from '@/lib/property-form';
import { showToast } from '@/store/toast';

import { MapVersionCard } from './MapVersionCard';
import { PropertyFields } from './PropertyFields';
import { VisibilityMenu } from './VisibilityMenu';

function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="section" className="mt-2">
      {title}
    </Text>
  );
}

export function PropertyEditor({ property }: { property: Property }): ReactNode {
  const account = useAccount();
  const detailHref = buildPropertyHref(property.id);
  const [features, setFeatures] = useState(property.moderatorFeatures);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(propertyFormSchema),
    defaultValues: getFormValuesFromProperty(property),
  });
  const guard = useUnsavedChangesGuard(
    formState.isDirty || !dequal(features, property.moderatorFeatures),
  );

  async function saveChanges(details: PropertyDetails): Promise<void> {
    await updateProperty(account, property.id, { ...details, features });
    showToast({ message: 'Property saved' });
    guard.exitWithoutPrompt(detailHref);
  }
  const submitForm = useAsyncAction(() => handleSubmit(saveChanges)());

  return (
    <ScrollScreen
      title="Edit property"
      fallbackHref={detailHref}
      footer={<SubmitButton label="Save changes" action={submitForm} />}
    >
      <PropertyFields control={control} />
      <SectionHeading title="Features" />
      <Text variant="detail" color="muted" className="-mt-3">
        Those you set are always listed. Two drivers’ surveys can add others.
      </Text>
      <FeaturePicker
        selected={features}
        onChange={(selected) => setFeatures(inListedOrder(selected))}
      />
      {property.hasMap && <SectionHeading title="Maps" />}
      {property.maps.map((map) => (
        <MapVersionCard key={map.id} propertyId={property.id} map={map} />
      ))}
      <SectionHeading title="Visibility" />
      <VisibilityMenu property={property} />
      {guard.discardSheet}
    </ScrollScreen>
  );
}
