import { ApiError } from '@whichdoor/core/api/errors';
import { refusal } from '@whichdoor/core/api/refusals';
import { PHOTO_MAX_BYTES } from '@whichdoor/core/limits';
import type { RequestHandler } from 'express';
import multer from 'multer';

const LIMITS = { files: 1, fileSize: PHOTO_MAX_BYTES, fields: 16, fieldSize: 4096 };
const MAX_REQUEST_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

const readForm = multer({ limits: LIMITS }).single('photo');

/** Reads the photo into `request.file`, and the text fields into `request.body`. */
export const receivePhoto: RequestHandler = (request, response, next) => {
  // Multer would take in the whole body before refusing it.
  if (Number(request.get('Content-Length')) > MAX_REQUEST_BYTES) throw refusal('photoTooLarge');

  readForm(request, response, (error: unknown) => {
    if (!error) return next();
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      return next(refusal('photoTooLarge'));
    }
    next(new ApiError('invalid_input', 'Send one file named "photo", with short text fields.'));
  });
};
