import { build } from 'esbuild';

import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // @whichdoor/core ships as TypeScript source, so it is the only bundled dependency.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@whichdoor/core'),
  logLevel: 'info',
});
