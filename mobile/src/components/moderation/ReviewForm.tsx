import { zodResolver } from '@hookform/resolvers/zod';
import type { Upload } from '@whichdoor/core/api/uploads';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { PossibleDuplicates } from '@/components/search/PossibleDuplicates';
import { PropertySelect } from '@/components/search/PropertySelect';
import { Button, ErrorNotice, Notice, ScrollScreen } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { parseCoordinates } from '@/lib/address';
import { getFormValuesFromUpload, propertyFormSchema } from '@/lib/property-form';

import { PhotoComparison } from './PhotoComparison';
import { PropertyFields } from './PropertyFields';
import { RejectSheet } from './RejectSheet';
import { useReviewDecision } from './useReviewDecision';

export function ReviewForm({ upload }: { upload: Upload }): ReactNode {
  const { approveUpload, rejectUpload } = useReviewDecision(upload);
  const [targetProperty, setTargetProperty] = useState(upload.property);
  const [isRejecting, setIsRejecting] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(propertyFormSchema),
    defaultValues: getFormValuesFromUpload(upload),
  });
  const { name = '', street = '', city = '', coordinates = '' } = useWatch({ control });
  const position = parseCoordinates(coordinates);
  const isPending = upload.status === 'pending';

  const submitApproval = useAsyncAction(() => {
    if (targetProperty) return approveUpload({ propertyId: targetProperty.id });
    return handleSubmit((newProperty) => approveUpload({ newProperty }))();
  });

  const footer = (
    <>
      <ErrorNotice error={submitApproval.error} />
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1"
          variant="destructive"
          icon="close"
          label="Reject"
          onPress={() => setIsRejecting(true)}
        />
        <Button
          className="flex-1"
          icon="checkmark"
          label="Approve"
          isPending={submitApproval.isPending}
          onPress={submitApproval.execute}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen title="Review upload" fallbackHref="/moderation" footer={isPending && footer}>
      {!isPending && (
        <Notice
          tone="warning"
          icon="checkmark-done"
          message={`This upload was already ${upload.status}.`}
        />
      )}
      <PhotoComparison upload={upload} property={targetProperty} />
      {upload.comment !== null && (
        <Notice tone="neutral" icon="chatbubble-outline" message={upload.comment} />
      )}
      {isPending && (
        <PropertySelect
          selected={targetProperty}
          position={position}
          newPropertyFields={
            <>
              <PropertyFields control={control} />
              <PossibleDuplicates
                name={name}
                address={`${street} ${city}`}
                position={position}
                onSelect={setTargetProperty}
              />
            </>
          }
          onSelect={setTargetProperty}
          onCreate={() => setTargetProperty(null)}
        />
      )}
      {isRejecting && <RejectSheet onReject={rejectUpload} onClose={() => setIsRejecting(false)} />}
    </ScrollScreen>
  );
}
