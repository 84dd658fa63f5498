import { readdir } from 'node:fs/promises';
import path from 'node:path';

export async function queryRows(server, statement, parameters = []) {
  const { rows } = await server.db.$client.query(statement, parameters);
  return rows;
}

/** Returns the sorted paths of all files in the media directory, relative to it. */
export async function listMediaFiles(server) {
  const entries = await readdir(server.context.media.root, { recursive: true });
  return entries.filter((entry) => path.extname(entry)).sort();
}
