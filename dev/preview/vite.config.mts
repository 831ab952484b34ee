import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import tsconfig from '../../tsconfig.json' with { type: 'json' };

const projectDirectory = path.resolve(import.meta.dirname, '../..');

const sourceAliases = Object.entries(tsconfig.compilerOptions.paths).map(
  ([name, [directory]]) => ({
    find: path.dirname(name),
    replacement: path.resolve(projectDirectory, path.dirname(directory)),
  }),
);

// The rendering libraries ship their browser implementations as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      ...sourceAliases,
    ],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
  clearScreen: false,
  server: {
    host: process.env.DEV_HOST ?? '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8080',
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
