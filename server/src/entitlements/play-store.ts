import { millisecondsInMinute } from 'date-fns/constants';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../context';
import type { PlayStore } from './stores';
import { assertSuccessStatus, postForm, postJson } from '../http/outbound';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/playintegrity';
const OAUTH_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_MAX_AGE_MS = 10 * millisecondsInMinute;

interface PlayStoreSettings {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
  integrityUrl: string;
}

const accessTokenResponseSchema = z.object({ access_token: z.string() });
const payloadSchema = z.object({
  requestDetails: z.object({
    requestPackageName: z.string(),
    requestHash: z.string().optional(),
    timestampMillis: z.coerce.number(),
  }),
  appIntegrity: z.object({ appRecognitionVerdict: z.string() }),
  accountDetails: z.object({ appLicensingVerdict: z.string() }),
});
const decodeResponseSchema = z.object({ tokenPayloadExternal: payloadSchema });
type IntegrityPayload = z.infer<typeof payloadSchema>;

async function fetchAccessToken(settings: PlayStoreSettings): Promise<string> {
  const privateKey = await importPKCS8(settings.privateKey, 'RS256');
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.clientEmail)
    .setAudience(settings.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
  const response = await postForm(settings.tokenUrl, { grant_type: OAUTH_GRANT_TYPE, assertion });
  assertSuccessStatus(response, "Google's OAuth token endpoint");
  return accessTokenResponseSchema.parse(await response.json()).access_token;
}

/** Returns null if Google rejects `integrityToken` as invalid. */
async function decodeIntegrityToken(
  settings: PlayStoreSettings,
  integrityToken: string,
): Promise<IntegrityPayload | null> {
  const url = `${settings.integrityUrl}/v1/${settings.packageName}:decodeIntegrityToken`;
  const accessToken = await fetchAccessToken(settings);
  const response = await postJson(url, { integrityToken }, accessToken);
  if (response.status === 400) return null;
  assertSuccessStatus(response, 'decodeIntegrityToken');
  return decodeResponseSchema.parse(await response.json()).tokenPayloadExternal;
}

export function createPlayStore(settings: PlayStoreSettings, clock: Clock): PlayStore {
  return {
    async isLicensed(integrityToken, challenge) {
      const payload = await decodeIntegrityToken(settings, integrityToken);
      if (!payload) return false;

      const { requestPackageName, requestHash, timestampMillis } = payload.requestDetails;
      if (requestPackageName !== settings.packageName || requestHash !== challenge) return false;
      if (Math.abs(clock.now().getTime() - timestampMillis) > TOKEN_MAX_AGE_MS) return false;

      const { appRecognitionVerdict } = payload.appIntegrity;
      const { appLicensingVerdict } = payload.accountDetails;
      if (appRecognitionVerdict === 'UNRECOGNIZED_VERSION') return false;
      if (appLicensingVerdict === 'UNLICENSED') return false;
      if (appRecognitionVerdict === 'PLAY_RECOGNIZED' && appLicensingVerdict === 'LICENSED') {
        return true;
      }
      throw new Error(
        `Play Integrity is inconclusive: appRecognitionVerdict is ${appRecognitionVerdict}, ` +
          `appLicensingVerdict is ${appLicensingVerdict}.`,
      );
    },
  };
}
