import { build } from 'esbuild';
import packageJson from '../package.json';

// Workspace packages are TypeScript source, so they are bundled with their own dependencies. The rest stays in node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/worker.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@repo/')),
  logLevel: 'info',
});
