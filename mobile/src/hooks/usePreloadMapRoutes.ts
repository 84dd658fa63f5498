import { useEffect } from 'react';

import { routes } from '@/routes';

const MAP_ROUTE_FILES = [
  './(account)/property/[id]/index.tsx',
  './(account)/property/[id]/map.tsx',
];
/** Lets the first screen paint. */
const PRELOAD_DELAY_MS = 300;

/** Evaluates the modules of Detail and the viewer, which the router would load on the first tap. */
export function usePreloadMapRoutes(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const file of MAP_ROUTE_FILES) routes(file);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
