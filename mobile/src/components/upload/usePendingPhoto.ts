import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/device/context';
import { useAccount } from '@/hooks/useAccount';
import { setDraftPhoto } from '@/lib/offline/upload-draft';
import { showErrorToast } from '@/store/toast';

/** Resumes the upload form when Android killed the app while the camera was open. */
export function usePendingPhoto(): void {
  const { photoPicker } = useServices();
  const { localData } = useAccount();

  useEffect(() => {
    async function resumeUpload(): Promise<void> {
      const uri = await photoPicker.getPendingPhoto();
      if (!uri) return;
      router.push('/upload');
      await setDraftPhoto(localData, uri);
    }
    resumeUpload().catch(showErrorToast);
  }, [photoPicker, localData]);
}
