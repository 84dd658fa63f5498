import { ApiError, errorBodySchema } from '@whichdoor/core/api/errors';
import { SERVER_TIME_HEADER } from '@whichdoor/core/api/headers';

import type { ApiObserver, PhotoTransfer } from './client';
import { UnreachableError } from './failures';
import { startAbortTimeout } from '../timeout';

/** After this delay the app switches to offline mode, but the request is not aborted. */
const OFFLINE_TIMEOUT_MS = 4000;
const REQUEST_TIMEOUT_MS = 15_000;
/** An upload can take minutes, so it times out only when it reports no progress. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export interface Reply {
  status: number;
  headers: Headers;
  body: string;
}

export interface ParsedReply extends Omit<Reply, 'body'> {
  /** Undefined when `status` is 204. */
  json: unknown;
}

export interface MultipartRequest extends Required<PhotoTransfer> {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  fileField: string;
}

/** Posts a JPEG as multipart data. `fetch` reports no progress, so the device does this part. */
export type SendMultipart = (request: MultipartRequest) => Promise<Reply>;

export interface HttpEndpoint {
  baseUrl: string;
  sendMultipart: SendMultipart;
}

type Fields = Record<string, string | number | undefined>;

interface RequestOptions {
  query?: Fields;
  body?: unknown;
  signal?: AbortSignal;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Transport {
  request(method: Method, path: string, options?: RequestOptions): Promise<ParsedReply>;
  upload(path: string, fields: Fields, photo: PhotoTransfer): Promise<ParsedReply>;
}

function stringifyFields(fields: Fields): Record<string, string> {
  const present = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]));
}

/** Throws on a truncated `body`, which Android's `fetch` returns when a connection drops. */
function parseReply({ status, headers, body }: Reply): ParsedReply {
  return { status, headers, json: status === 204 ? undefined : JSON.parse(body) };
}

export function throwOnErrorStatus(reply: ParsedReply): void {
  if (reply.status < 400) return;
  const { code, message, retryAt } = errorBodySchema.parse(reply.json).error;
  throw new ApiError(code, message, retryAt ? new Date(retryAt) : undefined);
}

export function createTransport(
  { baseUrl, sendMultipart }: HttpEndpoint,
  token: string | null,
  observer?: ApiObserver,
): Transport {
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  function throwUnreachable(cause: unknown): never {
    observer?.onUnreachable();
    throw new UnreachableError({ cause });
  }

  async function observeReply(
    pendingReply: Promise<Reply>,
    callerSignal?: AbortSignal,
  ): Promise<ParsedReply> {
    const reply = await pendingReply.then(parseReply).catch((error: unknown) => {
      if (callerSignal?.aborted) throw error;
      return throwUnreachable(error);
    });

    // Only our server sends this header; a Wi-Fi portal or a failing proxy does not.
    const serverTime = reply.headers.get(SERVER_TIME_HEADER);
    if (!serverTime) return throwUnreachable(reply.status);

    observer?.onReply(new Date(serverTime));
    if (reply.status === 401 && token) observer?.onSessionEnded();
    if (reply.status === 402) observer?.onProRequired();
    return reply;
  }

  async function fetchReply(url: string, init: RequestInit): Promise<Reply> {
    const response = await fetch(url, init);
    return { status: response.status, headers: response.headers, body: await response.text() };
  }

  return {
    request(method, path, { query = {}, body, signal } = {}) {
      const search = new URLSearchParams(stringifyFields(query)).toString();
      const timeout = startAbortTimeout(REQUEST_TIMEOUT_MS, signal);
      const pendingReply = fetchReply(`${baseUrl}${path}${search ? `?${search}` : ''}`, {
        method,
        headers: body ? { ...authorization, 'Content-Type': 'application/json' } : authorization,
        body: JSON.stringify(body),
        signal: timeout.signal,
      });
      const offlineTimer = setTimeout(() => observer?.onUnreachable(), OFFLINE_TIMEOUT_MS);
      return observeReply(pendingReply, signal).finally(() => {
        clearTimeout(offlineTimer);
        timeout.clearTimer();
      });
    },

    upload(path, fields, photo) {
      const timeout = startAbortTimeout(UPLOAD_IDLE_TIMEOUT_MS, photo.signal);
      const pendingReply = sendMultipart({
        url: baseUrl + path,
        headers: authorization,
        fields: stringifyFields(fields),
        fileField: 'photo',
        uri: photo.uri,
        signal: timeout.signal,
        onProgress(fraction) {
          timeout.restartTimer();
          photo.onProgress?.(fraction);
        },
      });
      return observeReply(pendingReply, photo.signal).finally(timeout.clearTimer);
    },
  };
}
