import path from 'node:path';
import type { InlineConfig } from 'vite';

/** `.web.*` comes first for the libraries that ship browser variants; src/ has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs React Native code in a browser. `rootDirectory` holds the page's index.html. */
export async function createViteConfig(
  rootDirectory: string,
  isProduction: boolean,
): Promise<InlineConfig> {
  const { default: babel } = await import('@rolldown/plugin-babel');
  const { default: react } = await import('@vitejs/plugin-react');
  const define = { __DEV__: String(!isProduction), global: 'globalThis' };
  return {
    configFile: false,
    root: rootDirectory,
    publicDir: false,
    logLevel: 'error',
    define,
    plugins: [react(), babel({ plugins: ['react-native-worklets/plugin'] })],
    resolve: {
      alias: { 'react-native': 'react-native-web', '@': path.resolve(__dirname, '../../src') },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
  };
}
