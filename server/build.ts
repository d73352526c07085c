import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// The domain is TypeScript source, so it goes into the bundle. Libraries load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/document-worker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@vialdesk/domain'),
});
