import path from 'node:path';
import sirv from 'sirv';
import type { Connect, Plugin } from 'vite';

import { createPreviewAgencyListener } from '../agency/previewAgencyListener';
import { createViteConfig } from './viteConfig';

const HOST = '127.0.0.1';
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

interface PreviewServerOptions {
  port: number;
  /** Builds once and serves the result, for browser tests, screenshots and benchmarks. */
  isProduction: boolean;
  /** Holds the page's index.html. */
  rootDirectory?: string;
}

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the fake agencies at /agency and the bundled map at /map. */
function createBackendPlugin(): Plugin {
  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    const recordingDirectory = process.env.RECORDING_DIRECTORY;
    middlewares.use('/agency', createPreviewAgencyListener({ recordingDirectory }));
    middlewares.use('/map', sirv(path.join(PROJECT_DIRECTORY, 'assets/map'), { dev: true }));
  }
  return { name: 'preview-backend', configureServer: addRoutes, configurePreviewServer: addRoutes };
}

export async function startPreviewServer({
  port,
  isProduction,
  rootDirectory = __dirname,
}: PreviewServerOptions): Promise<PreviewServer> {
  const vite = await import('vite');
  const address = { host: HOST, port, strictPort: true };
  const config = vite.mergeConfig(await createViteConfig(rootDirectory, isProduction), {
    plugins: [createBackendPlugin()],
    server: address,
    preview: address,
    build: { outDir: path.join(PROJECT_DIRECTORY, `output/preview-${port}`), emptyOutDir: true },
  });
  const server = isProduction
    ? await vite.build(config).then(() => vite.preview(config))
    : await vite.createServer(config).then(devServer => devServer.listen());
  return { url: `http://${HOST}:${port}/`, close: () => server.close() };
}
