import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { noteDeletionSchema, noteInputSchema } from '@whichdoor/core/api/notes';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { deleteNote, listNotes, putNote, requireNote } from './service';

export function noteRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/notes', async (_request, response) => {
    response.json({ items: await listNotes(context, signedInUser(response)) });
  });

  router.get('/notes/:propertyId', async (request, response) => {
    const propertyId = parseInput(idSchema, request.params.propertyId);
    response.json(await requireNote(context, signedInUser(response), propertyId));
  });

  router.put('/notes/:propertyId', async (request, response) => {
    const propertyId = parseInput(idSchema, request.params.propertyId);
    const input = parseInput(noteInputSchema, request.body);
    response.json(await putNote(context, signedInUser(response), propertyId, input));
  });

  router.delete('/notes/:propertyId', async (request, response) => {
    const propertyId = parseInput(idSchema, request.params.propertyId);
    const { updatedAt } = parseInput(noteDeletionSchema, request.query);
    response.json(await deleteNote(context, signedInUser(response), propertyId, updatedAt));
  });

  return router;
}
