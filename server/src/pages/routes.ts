import { createRequire } from 'node:module';

import { parseInput } from '@whichdoor/core/api/errors';
import { searchRequestSchema } from '@whichdoor/core/api/search';
import { UPLOAD_TERMS } from '@whichdoor/core/messages';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';

import { keyedHash } from '../auth/hashing';
import type { ServerContext } from '../context';
import { countCoverage, sumMappedCounts, type StateCoverage } from './coverage';
import { renderPage } from './render';
import { prepareErrorResponse } from '../http/errors';
import { networkOf } from '../http/network';
import { createRequestCounter } from '../limits/request-limit';
import { packagePath } from '../package-path';
import { searchProperties } from '../search/service';

const require = createRequire(import.meta.url);

const ASSET_FILES_BY_ROUTE = {
  '/assets/pages.css': packagePath('pages/pages.css'),
  '/assets/coverage.css': packagePath('pages/coverage.css'),
  '/assets/logo.svg': packagePath('pages/logo.svg'),
  '/assets/inter.woff2':
    require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
};

function createCoverageHandler(context: ServerContext): RequestHandler {
  const countRequest = createRequestCounter(context);
  let pendingCoverage: Promise<StateCoverage[]> | undefined;

  return async (request, response) => {
    await countRequest(keyedHash(context.options.hashKey, networkOf(request)));
    const searchText = parseInput(searchRequestSchema, { q: request.query.q }).q?.trim();
    if (searchText) {
      const { items, nextCursor } = await searchProperties(context, { q: searchText });
      response.send(
        renderPage(context, 'coverage-search', {
          q: searchText,
          items,
          hasMore: Boolean(nextCursor),
        }),
      );
      return;
    }
    // The query scans every current map, so concurrent requests share one execution.
    pendingCoverage ??= countCoverage(context.db).finally(() => {
      pendingCoverage = undefined;
    });
    const states = await pendingCoverage;
    response.send(
      renderPage(context, 'coverage-counts', { states, total: sumMappedCounts(states) }),
    );
  };
}

function createCoverageErrorHandler(context: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { message } = prepareErrorResponse(context, response, error);
    response.send(renderPage(context, 'coverage-error', { message, q: request.query.q }));
  };
}

/** Routes of the public HTML pages and their assets. */
export function createPageRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/coverage', createCoverageHandler(context), createCoverageErrorHandler(context));

  router.get('/privacy', (_request, response) => {
    response.send(renderPage(context, 'privacy', { uploadTerms: UPLOAD_TERMS }));
  });

  for (const [route, file] of Object.entries(ASSET_FILES_BY_ROUTE)) {
    router.get(route, (_request, response) => {
      // `file` is absolute, and an ancestor directory's name may start with a dot.
      response.set('Cache-Control', 'public, max-age=3600').sendFile(file, { dotfiles: 'allow' });
    });
  }

  return router;
}
