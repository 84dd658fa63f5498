import { propertySummarySchema, type PropertySummary } from '@whichdoor/core/api/properties';
import { router } from 'expo-router';

import { classifyPropertyText } from '@/lib/address';
import { EMPTY_NEW_PROPERTY, type UploadDraft } from '@/lib/offline/schemas';
import { showErrorToast } from '@/store/toast';

import { useAccount } from './useAccount';

interface UploadNavigation {
  openUploadForProperty(property: PropertySummary): void;
  openUploadForSearch(queryText: string): void;
}

/** Opens the upload form with its property field prefilled. */
export function useOpenUpload(): UploadNavigation {
  const { uploadDraft } = useAccount().localData;

  function openUpload(changes: Partial<UploadDraft>): void {
    uploadDraft.update(changes).catch(showErrorToast);
    router.push('/upload');
  }

  return {
    openUploadForProperty(property) {
      openUpload({ property: propertySummarySchema.parse(property), newProperty: null });
    },
    openUploadForSearch(queryText) {
      openUpload({
        property: null,
        newProperty: { ...EMPTY_NEW_PROPERTY, ...classifyPropertyText(queryText) },
      });
    },
  };
}
