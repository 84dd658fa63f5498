/** Shorter than the app's request timeout, so the app receives a 503 instead of timing out. */
const OUTBOUND_TIMEOUT_MS = 7000;

export function postJson(url: string, body: object, bearerToken?: string): Promise<Response> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (bearerToken) headers.set('Authorization', `Bearer ${bearerToken}`);
  const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body), signal });
}

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), signal });
}

/** The error contains `serviceName` and not the URL, which may contain a secret. */
export function assertSuccessStatus(response: Response, serviceName: string): void {
  if (!response.ok) throw new Error(`${serviceName} responded with HTTP ${response.status}.`);
}
