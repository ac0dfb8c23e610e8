import react from '@vitejs/plugin-react';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

/** Emits offline.js, headed by this build's files, whose names change with their content. */
function offlineWorker(): Plugin {
  return {
    name: 'offline-worker',
    enforce: 'post',
    generateBundle(_, bundle) {
      const files = Object.keys(bundle).filter(name =>
        name.startsWith('assets/'),
      );
      const version = createHash('sha256').update(files.join()).digest('hex');
      this.emitFile({
        type: 'asset',
        fileName: 'offline.js',
        source: `const BUILD = ${JSON.stringify({ version, files })};\n${readFileSync(here('offline.js'), 'utf8')}`,
      });
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  plugins: [react(), offlineWorker()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: here('../../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1600,
  },
  // `npm run web` sends everything outside /app/ to a server started with `npm run demo`.
  server: {
    proxy: { '^/(?!app/|$)': `http://127.0.0.1:${process.env.PORT ?? 3000}` },
  },
}));
