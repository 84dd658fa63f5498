import type { Approval, Upload } from '@whichdoor/core/api/uploads';
import { router } from 'expo-router';

import { useAccount } from '@/hooks/useAccount';
import { hasErrorCode } from '@/lib/api/failures';
import { completeReview } from '@/lib/api/moderation';
import { triggerHaptic } from '@/lib/haptics';
import { buildReviewHref, goBack, openPropertyScreen } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/store/toast';

interface ReviewDecision {
  approveUpload(approval: Approval): Promise<void>;
  rejectUpload(reason: string): Promise<void>;
}

function showDecisionToast({ propertyId, mapId }: Upload): void {
  if (!propertyId || !mapId) return showToast({ message: 'Upload rejected' });
  const openPinEditor = (): void => openPropertyScreen(propertyId, 'pins', { mapId });
  showToast({ message: 'Map published', action: { label: 'Add pins', onPress: openPinEditor } });
}

/** Each decision navigates to the next pending upload, or back to the queue. */
export function useReviewDecision(upload: Upload): ReviewDecision {
  const account = useAccount();

  async function submitDecision(request: Promise<Upload>): Promise<void> {
    let decidedUpload = upload;
    try {
      decidedUpload = await request;
      triggerHaptic();
      showDecisionToast(decidedUpload);
    } catch (error) {
      // A 409 means another moderator decided first, so this review is also complete.
      if (!hasErrorCode(error, 'conflict')) throw error;
      showErrorToast(error);
    }

    const nextUpload = await completeReview(account, decidedUpload);
    if (nextUpload) router.replace(buildReviewHref(nextUpload.id));
    else goBack('/moderation');
  }

  return {
    approveUpload: (approval) => submitDecision(account.api.approveUpload(upload.id, approval)),
    rejectUpload: (reason) => submitDecision(account.api.rejectUpload(upload.id, reason)),
  };
}
