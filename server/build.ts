import { resolve } from 'node:path';
import { build } from 'esbuild';

/** Bundles the command and its worker threads into the folder given, or `dist` at the root. */
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    cli: 'src/cli/main.ts',
    'workbook-worker': 'src/adapters/workbook/worker.ts',
    'sqlite-worker': 'src/db/sqlite/worker.ts',
  },
  outdir: resolve(import.meta.dirname, process.argv[2] ?? '../dist'),
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: ['better-sqlite3', 'pg-native'],
  // The bundled CommonJS packages load Node's own modules with `require`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module';const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
