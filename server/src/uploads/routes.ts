import { ApiError, parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { uploadInputSchema } from '@whichdoor/core/api/uploads';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { ServerContext } from '../context';
import { receivePhoto } from './multipart';
import { PHOTO_FILE, THUMB_FILE } from './photo';
import { listUploads, requireUpload, requireUploadRow, submitUpload } from './service';
import { parseCursor } from '../db/paging';
import { sendImage } from '../media/send-image';

export function uploadRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/uploads', receivePhoto, async (request, response) => {
    if (!request.file) throw new ApiError('invalid_input', 'Attach a photo.');
    const input = parseInput(uploadInputSchema, request.body);
    const upload = await submitUpload(context, signedInUser(response), input, request.file.buffer);
    response.status(201).json(upload);
  });

  router.get('/uploads', async (request, response) => {
    const cursor = parseCursor(request.query.cursor);
    response.json(await listUploads(context, signedInUser(response), cursor));
  });

  router.get('/uploads/:id', async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    response.json(await requireUpload(context, signedInUser(response), id));
  });

  for (const file of [PHOTO_FILE, THUMB_FILE]) {
    router.get(`/uploads/:id/${file}`, async (request, response) => {
      const id = parseInput(idSchema, request.params.id);
      const { imagePath } = await requireUploadRow(context.db, signedInUser(response), id);
      await sendImage(response, context.media, `${imagePath}/${file}`);
    });
  }

  return router;
}
