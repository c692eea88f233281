import { parseArgs } from 'node:util';

import { startPreviewServer } from './preview/previewServer';

const MAX_PORT = 65_535;

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '5173' },
    production: { type: 'boolean', default: false },
  },
});
const port = Number(values.port);
if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
  throw new RangeError(`--port must be an integer in [1, ${MAX_PORT}], received ${values.port}`);
}

startPreviewServer({ port, isProduction: values.production }).then(({ url }) =>
  console.log(`Quakeglass preview: ${url}`),
);
