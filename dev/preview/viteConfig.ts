import path from 'node:path';
import type { InlineConfig } from 'vite';

/** `.web.*` comes first for the libraries that ship browser variants; src/ has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Babel dominates the build time, so it reads only the files that can hold a worklet. */
const WORKLET_FILE_FILTERS = [
  { id: /node_modules.react-native-(gesture-handler|reanimated|worklets)/ },
  { id: { exclude: /node_modules/ }, code: /'worklet'|react-native-(gesture-handler|reanimated)/ },
];

/** Runs React Native code in a browser. `rootDirectory` holds the page's index.html. */
export async function createViteConfig(
  rootDirectory: string,
  isProduction: boolean,
): Promise<InlineConfig> {
  const { default: babel } = await import('@rolldown/plugin-babel');
  const { default: react } = await import('@vitejs/plugin-react');
  const define = { __DEV__: String(!isProduction), global: 'globalThis' };
  const presets = WORKLET_FILE_FILTERS.map(filter => ({
    preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
    rolldown: { filter },
  }));
  return {
    configFile: false,
    root: rootDirectory,
    publicDir: false,
    logLevel: 'error',
    define,
    plugins: [react(), babel({ presets })],
    resolve: {
      alias: { 'react-native': 'react-native-web', '@': path.resolve(__dirname, '../../src') },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
  };
}
