import { writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';

import { OPEN_API_ROUTES } from './openApiRoutes.js';

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
for (const route of OPEN_API_ROUTES) {
  registry.registerPath(route);
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Bankstick API', version: '1.0.0' },
  security: [{ bearerAuth: [] }],
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
