import { z } from 'zod';

import type { AppStore } from './stores';
import { assertSuccessStatus, postJson } from '../http/outbound';

const VALID_STATUS = 0;

/** Statuses that reject the receipt. Every other non-zero status is treated as an outage. */
const REJECTION_STATUSES = new Set([
  21002, // Malformed.
  21003, // Not authentic.
  21007, // From the sandbox, where downloads are free.
  21010, // The Apple account was not found or was deleted.
]);

interface AppStoreSettings {
  verifyUrl: string;
  bundleId: string;
}

const statusSchema = z.object({ status: z.int() });
const validResponseSchema = z.object({
  receipt: z.object({ bundle_id: z.string(), original_purchase_date_ms: z.string() }),
});

export function createAppStore({ verifyUrl, bundleId }: AppStoreSettings): AppStore {
  return {
    async identifyPurchase(receiptData) {
      const response = await postJson(verifyUrl, { 'receipt-data': receiptData });
      assertSuccessStatus(response, 'verifyReceipt');
      const body = await response.json();

      const { status } = statusSchema.parse(body);
      if (REJECTION_STATUSES.has(status)) return null;
      if (status !== VALID_STATUS) throw new Error(`verifyReceipt returned status ${status}.`);

      // A receipt has no purchaser id, but original_purchase_date_ms is equal on all their devices.
      const { receipt } = validResponseSchema.parse(body);
      return receipt.bundle_id === bundleId ? receipt.original_purchase_date_ms : null;
    },
  };
}
