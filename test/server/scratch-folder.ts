import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A temporary folder for the files that a test hands to an import. */
export async function createScratchFolder() {
  const root = await mkdtemp(path.join(tmpdir(), 'whichdoor-files-'));
  return {
    root,
    async write(name, contents) {
      const file = path.join(root, name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, contents);
      return file;
    },
    remove: () => rm(root, { recursive: true }),
  };
}
