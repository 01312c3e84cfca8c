import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Serves `/openapi.json`. Call it before the handlers are mounted. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outdoor Workout Station API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      // An upload is streamed rather than validated, so its form is described only here.
      const form = { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) };
      const isUpload = document.route.config?.endpoint?.upload;
      return jsonSchemaTransform({ ...document, schema: { ...document.schema, ...(isUpload && form) } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
