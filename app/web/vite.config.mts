import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  plugins: [react()],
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
