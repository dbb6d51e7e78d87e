import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const DEFAULT_PORT = 5173;

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('.'),
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  css: {
    postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.js'))] },
  },
  server: {
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    strictPort: true,
    open: true,
  },
  build: { outDir: resolvePath('../output/preview'), emptyOutDir: true },
});
