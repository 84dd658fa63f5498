import { ApiError, errorBodySchema } from '@whichdoor/core/api/errors';
import { SERVER_TIME_HEADER } from '@whichdoor/core/api/headers';

import type { ApiObserver, PhotoTransfer } from './client';
import { UnreachableError } from './failures';

const REQUEST_TIMEOUT_MS = 15_000;
/** A photo on one bar may take minutes, so it is given up on only when it stops moving. */
const UPLOAD_STALL_MS = 60_000;

export interface Reply {
  status: number;
  headers: Headers;
  body: string;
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

export interface RequestOptions {
  query?: Fields;
  body?: unknown;
  signal?: AbortSignal;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Transport {
  request(method: Method, path: string, options?: RequestOptions): Promise<Reply>;
  upload(path: string, fields: Fields, photo: PhotoTransfer): Promise<Reply>;
}

interface Deadline {
  signal: AbortSignal;
  extend(): void;
  clear(): void;
}

function startDeadline(milliseconds: number, cancelled?: AbortSignal): Deadline {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, milliseconds);
  cancelled?.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    extend() {
      clearTimeout(timer);
      timer = setTimeout(abort, milliseconds);
    },
    clear() {
      clearTimeout(timer);
      cancelled?.removeEventListener('abort', abort);
    },
  };
}

function asText(fields: Fields): Record<string, string> {
  const present = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]));
}

export function throwIfRefused(reply: Reply): void {
  if (reply.status < 400) return;
  const { code, message, retryAt } = errorBodySchema.parse(JSON.parse(reply.body)).error;
  throw new ApiError(code, message, retryAt ? new Date(retryAt) : undefined);
}

export function createTransport(
  { baseUrl, sendMultipart }: HttpEndpoint,
  token: string | null,
  observer?: ApiObserver,
): Transport {
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  function failAsUnreachable(cause: unknown): never {
    observer?.onUnreachable();
    throw new UnreachableError({ cause });
  }

  async function observe(exchange: Promise<Reply>, cancelled?: AbortSignal): Promise<Reply> {
    const reply = await exchange.catch((error: unknown) => {
      if (cancelled?.aborted) throw error;
      return failAsUnreachable(error);
    });

    // Only our server sends this header; a Wi-Fi portal or a failing proxy does not.
    const serverTime = reply.headers.get(SERVER_TIME_HEADER);
    if (!serverTime) return failAsUnreachable(reply.status);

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
      const search = new URLSearchParams(asText(query)).toString();
      const deadline = startDeadline(REQUEST_TIMEOUT_MS, signal);
      const exchange = fetchReply(`${baseUrl}${path}${search ? `?${search}` : ''}`, {
        method,
        headers: body ? { ...authorization, 'Content-Type': 'application/json' } : authorization,
        body: JSON.stringify(body),
        signal: deadline.signal,
      });
      return observe(exchange, signal).finally(deadline.clear);
    },

    upload(path, fields, photo) {
      const deadline = startDeadline(UPLOAD_STALL_MS, photo.signal);
      const exchange = sendMultipart({
        url: baseUrl + path,
        headers: authorization,
        fields: asText(fields),
        fileField: 'photo',
        uri: photo.uri,
        signal: deadline.signal,
        onProgress(fraction) {
          deadline.extend();
          photo.onProgress?.(fraction);
        },
      });
      return observe(exchange, photo.signal).finally(deadline.clear);
    },
  };
}
