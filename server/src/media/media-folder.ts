import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Paths are relative to the folder, so that it can move. */
export interface MediaFolder {
  root: string;
  read(filePath: string): Promise<Buffer>;
  write(filePath: string, bytes: Buffer): Promise<void>;
  /** Removes a file, or a folder with all that is in it. */
  remove(filePath: string): Promise<void>;
}

export function openMediaFolder(directory: string): MediaFolder {
  const root = path.resolve(directory);
  return {
    root,
    read: (filePath) => readFile(path.join(root, filePath)),
    async write(filePath, bytes) {
      const target = path.join(root, filePath);
      await mkdir(path.dirname(target), { recursive: true });
      await writeFile(target, bytes, { flush: true });
    },
    remove: (filePath) => rm(path.join(root, filePath), { recursive: true, force: true }),
  };
}
