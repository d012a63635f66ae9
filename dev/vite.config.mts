import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const SERVER_ADDRESS = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8443';

/** Applies the Babel plugin that Metro runs for Reanimated and Gesture Handler. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/src\/.*\.tsx?$|react-native-(gesture-handler|reanimated|worklets)\/lib\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|use[A-Za-z]+Gesture\b/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  clearScreen: false,
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `https://${SERVER_ADDRESS}`,
        rewrite: path => path.replace('/api', ''),
        ws: true,
        // The dev server's certificate is self-signed.
        secure: false,
      },
    },
  },
}));
