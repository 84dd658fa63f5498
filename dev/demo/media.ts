import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ServerContext } from '@whichdoor/server/context';

export function isMediaMissing({ media }: ServerContext, imagePath: string): boolean {
  return !existsSync(path.join(media.root, imagePath));
}
