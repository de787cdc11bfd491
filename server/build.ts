import { build } from 'esbuild';
import manifest from './package.json';

// Core is TypeScript source, so it is bundled. Every other dependency stays in node_modules.
const external = Object.keys(manifest.dependencies).filter((name) => name !== '@rackmates/core');

await build({
  entryPoints: ['src/main.ts', 'src/moderate.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
  logLevel: 'info',
});
