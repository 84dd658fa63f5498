import { SERVER_TIME_HEADER } from '@whichdoor/core/api/headers';

import type { MultipartRequest, Reply } from '@/lib/api/http-transport';

async function buildFormData({ fields, fileField, uri }: MultipartRequest): Promise<FormData> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  const photo = await fetch(uri);
  formData.append(fileField, await photo.blob(), 'photo.jpg');
  return formData;
}

function toReply(xhr: XMLHttpRequest): Reply {
  const headers = new Headers({
    [SERVER_TIME_HEADER]: xhr.getResponseHeader(SERVER_TIME_HEADER) ?? '',
  });
  return { status: xhr.status, headers, body: xhr.responseText };
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function sendMultipartWithXhr(request: MultipartRequest): Promise<Reply> {
  const formData = await buildFormData(request);
  request.signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => resolve(toReply(xhr));
    xhr.onerror = reject;
    xhr.onabort = reject;
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(formData);
  });
}
