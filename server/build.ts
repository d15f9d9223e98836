import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node22',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // The contracts are TypeScript source. Resolving them by path includes them in the bundle.
  alias: { '@calorie-balance/contracts': '../contracts/src' },
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
