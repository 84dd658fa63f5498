import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

function listRouteFiles() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`);
}

function loadRoute(filePath) {
  return jest.requireActual(path.join(ROUTE_DIRECTORY, filePath));
}

/** The equivalent of Metro's `require.context('./app')`, which Jest lacks. */
export const routes = Object.assign(loadRoute, { keys: listRouteFiles });
