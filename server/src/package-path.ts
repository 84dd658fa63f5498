import { fileURLToPath } from 'node:url';

/** A path in the server's own folder, which is one level up both from here and from the bundle. */
export function packagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
