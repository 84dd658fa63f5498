import { File, UploadType } from 'expo-file-system';

import type { SendMultipart } from '@/lib/api/http-transport';

export const uploadFile: SendMultipart = async (request) => {
  const { status, headers, body } = await new File(request.uri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: request.fileField,
    mimeType: 'image/jpeg',
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session waits for connectivity instead of failing, which blocks retries.
    sessionType: 'foreground',
    onProgress({ bytesSent, totalBytes }) {
      if (totalBytes > 0) request.onProgress(bytesSent / totalBytes);
    },
  });
  return { status, headers: new Headers(headers), body };
};
