import { propertySummarySchema, type PropertySummary } from '@whichdoor/core/api/properties';
import { router } from 'expo-router';

import { classifyPropertyText } from '@/lib/address';
import { EMPTY_NEW_PROPERTY, type UploadDraft } from '@/lib/offline/schemas';
import { showErrorToast, showToast } from '@/store/toast';

import { useAccount } from './useAccount';

type UploadTarget = Pick<UploadDraft, 'property' | 'newProperty'>;

interface UploadNavigation {
  openUploadForProperty(property: PropertySummary): void;
  openUploadForSearch(queryText: string): void;
}

function hasPhotoForOtherProperty(draft: UploadDraft, target: UploadTarget): boolean {
  if (!draft.photo) return false;
  return draft.property ? draft.property.id !== target.property?.id : draft.newProperty !== null;
}

/** Opens the upload form with its property field prefilled. */
export function useOpenUpload(): UploadNavigation {
  const { uploadDraft } = useAccount().localData;

  function openUpload(target: UploadTarget): void {
    const setTarget = (): void => void uploadDraft.update(target).catch(showErrorToast);
    // Replacing the target silently could publish the draft's photo under the wrong property.
    if (hasPhotoForOtherProperty(uploadDraft.get(), target)) {
      showToast({
        message: 'This unsent photo is for another property.',
        action: { label: 'Use it here', onPress: setTarget },
      });
    } else {
      setTarget();
    }
    router.push('/upload');
  }

  return {
    openUploadForProperty(property) {
      openUpload({ property: propertySummarySchema.parse(property), newProperty: null });
    },
    openUploadForSearch(queryText) {
      const newProperty = { ...EMPTY_NEW_PROPERTY, ...classifyPropertyText(queryText) };
      openUpload({ property: null, newProperty });
    },
  };
}
