import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { pinsInputSchema } from '@whichdoor/core/api/maps';
import { propertyChangesSchema } from '@whichdoor/core/api/properties';
import { approvalSchema, rejectionSchema } from '@whichdoor/core/api/uploads';
import { Router } from 'express';
import { z } from 'zod';

import { requireModerator, signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import {
  editProperty,
  listHiddenProperties,
  restoreMap,
  setPins,
  takeDownMap,
} from './corrections';
import { approveUpload, listPendingUploads, rejectUpload } from './review';
import { parseCursor } from '../db/paging';

const restorationSchema = z.object({ isCurrent: z.literal(true) });

export function reviewRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/uploads/pending', requireModerator, async (request, response) => {
    const cursor = parseCursor(request.query.cursor);
    response.json(await listPendingUploads(context, signedInUser(response), cursor));
  });

  router.post('/uploads/:id/approve', requireModerator, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const approval = parseInput(approvalSchema, request.body);
    response.json(await approveUpload(context, signedInUser(response), id, approval));
  });

  router.post('/uploads/:id/reject', requireModerator, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const { reason } = parseInput(rejectionSchema, request.body);
    response.json(await rejectUpload(context, signedInUser(response), id, reason));
  });

  return router;
}

export function correctionRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/hidden-properties', requireModerator, async (request, response) => {
    response.json(await listHiddenProperties(context, parseCursor(request.query.cursor)));
  });

  router.patch('/properties/:id', requireModerator, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const changes = parseInput(propertyChangesSchema, request.body);
    response.json(await editProperty(context, signedInUser(response), id, changes));
  });

  router.patch('/maps/:id', requireModerator, async (request, response) => {
    parseInput(restorationSchema, request.body);
    await restoreMap(context, signedInUser(response), parseInput(idSchema, request.params.id));
    response.sendStatus(204);
  });

  router.delete('/maps/:id', requireModerator, async (request, response) => {
    await takeDownMap(context, signedInUser(response), parseInput(idSchema, request.params.id));
    response.sendStatus(204);
  });

  router.put('/maps/:id/pins', requireModerator, async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const { pins } = parseInput(pinsInputSchema, request.body);
    response.json(await setPins(context, signedInUser(response), id, pins));
  });

  return router;
}
