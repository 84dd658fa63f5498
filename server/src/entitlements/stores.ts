// Each check rejects when its store gives no verdict, so that an outage never reads as a "no".

export interface AppStore {
  /** A value that names the purchase behind a receipt, or null if it proves none. */
  identifyPurchase(receipt: string): Promise<string | null>;
}

export interface PlayStore {
  isLicensed(integrityToken: string, challenge: string): Promise<boolean>;
}
