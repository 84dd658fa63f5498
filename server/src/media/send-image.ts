import { ApiError } from '@whichdoor/core/api/errors';
import type { Response } from 'express';

import type { MediaFolder } from './media-folder';

/** Rejects with a 404 when the file is gone. */
export function sendImage(
  response: Response,
  media: MediaFolder,
  filePath: string,
  headers?: Record<string, string>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    response.sendFile(filePath, { root: media.root, headers }, (error) => {
      if (!error || response.headersSent) return resolve();
      response.type('json').set('Cache-Control', 'no-store');
      reject(new ApiError('not_found', 'That image is no longer available.'));
    });
  });
}
