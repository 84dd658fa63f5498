import { z } from 'zod';

import { idSchema, requiredText } from './fields';

export const storeProofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('app_store'),
    /** The receipt file, in base64. */
    receipt: requiredText('The receipt', 60_000),
  }),
  z.object({
    store: z.literal('play_store'),
    integrityToken: requiredText('The integrity token', 20_000),
    /** The server's single-use value, which the app passed to Play as the request hash. */
    challenge: requiredText('The challenge', 200),
    installId: idSchema,
  }),
]);
export type StoreProof = z.infer<typeof storeProofSchema>;

export const entitlementSchema = z.object({ pro: z.boolean() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const challengeSchema = z.object({ challenge: z.string() });
export type Challenge = z.infer<typeof challengeSchema>;
