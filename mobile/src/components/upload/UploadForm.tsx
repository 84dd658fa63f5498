import type { PropertySummary } from '@whichdoor/core/api/properties';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PropertySelect } from '@/components/search/PropertySelect';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ConfirmSheet, RoundButton, ScrollScreen, SubmitButton, TextField } from '@/components/ui';
import { useAccount, useLocation } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSingleRecord } from '@/hooks/useLocalData';
import { classifyPropertyText } from '@/lib/address';
import { triggerHaptic } from '@/lib/haptics';
import { EMPTY_NEW_PROPERTY, type NewPropertyDraft, type UploadDraft } from '@/lib/offline/schemas';
import { discardDraft, setDraftPhoto, submitDraft } from '@/lib/offline/upload-draft';
import { showErrorToast } from '@/store/toast';

import { NewPropertyFields } from './NewPropertyFields';
import { PhotoField, type PhotoSource } from './PhotoField';
import { UploadTerms } from './UploadTerms';

/** Every field is stored in the persisted draft, so leaving the screen loses nothing. */
export function UploadForm(): ReactNode {
  const { localData, uploadQueue } = useAccount();
  const { position } = useLocation();
  const draft = useSingleRecord(localData.uploadDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitUpload = useAsyncAction(async () => {
    await submitDraft(localData, uploadQueue);
    triggerHaptic();
    router.dismissTo('/uploads');
  });

  const loadPhoto = useAsyncAction(async (getPhotoUri: PhotoSource, rotationDegrees?: number) => {
    submitUpload.clearError();
    const uri = await getPhotoUri();
    if (uri) await setDraftPhoto(localData, uri, rotationDegrees);
  });

  function updateDraft(changes: Partial<UploadDraft>): void {
    submitUpload.clearError();
    localData.uploadDraft.update(changes).catch(showErrorToast);
  }

  function selectProperty(property: PropertySummary): void {
    updateDraft({ property, newProperty: null });
  }

  function updateNewProperty(changes: Partial<NewPropertyDraft>): void {
    const current = localData.uploadDraft.get().newProperty ?? EMPTY_NEW_PROPERTY;
    updateDraft({ property: null, newProperty: { ...current, ...changes } });
  }

  return (
    <ScrollScreen
      title="Upload a map"
      headerAction={
        draft.photo && (
          <RoundButton
            icon="trash-outline"
            label="Start over"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )
      }
      footer={<SubmitButton label="Submit" disabled={loadPhoto.isPending} action={submitUpload} />}
    >
      <OfflineBanner detail="Your upload will be sent later." />
      <PhotoField photo={draft.photo} loadPhoto={loadPhoto} />
      <PropertySelect
        selected={draft.property}
        position={position}
        newPropertyFields={
          draft.newProperty && (
            <NewPropertyFields
              newProperty={draft.newProperty}
              showsErrors={submitUpload.error !== null}
              onChange={updateNewProperty}
              onSelectExisting={selectProperty}
            />
          )
        }
        onSelect={selectProperty}
        onCreate={(text) => updateNewProperty(classifyPropertyText(text))}
      />
      <TextField
        label="Comment (optional)"
        multiline
        placeholder="Anything the reviewer should know"
        value={draft.comment}
        onChangeText={(comment) => updateDraft({ comment })}
      />
      <UploadTerms />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Start over?"
          message="The photo and what you typed will be removed."
          confirmLabel="Start over"
          onConfirm={() => discardDraft(localData)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScrollScreen>
  );
}
