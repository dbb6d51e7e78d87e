import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, normalizePath } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const DEFAULT_PORT = 5173;
const WORKLET_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler)/;

const resolvePath = path =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// Babel is many times slower than Vite's own transform, so it runs only on the
// files that can contain worklets.
const getBabelOptions = id => {
  const hasWorklets =
    id.startsWith(resolvePath('../src')) &&
    WORKLET_PATTERN.test(readFileSync(id.split('?')[0], 'utf8'));
  return { plugins: hasWorklets ? ['react-native-worklets/plugin'] : [] };
};

const serverOptions = {
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  strictPort: true,
  open: true,
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: getBabelOptions })],
  css: {
    postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.js'))] },
  },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: resolvePath('../output/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
