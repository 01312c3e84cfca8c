import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { serveAppLinks } from './http/appLinks';
import { sendProblem } from './http/errors';
import { limitJson } from './http/jsonLimits';
import { mountHandlers } from './http/mount';
import { serveOpenApi } from './http/openapi';
import { validatorCompiler } from './http/validator';
import { serveWebApp } from './http/webApp';
import { RESOURCES } from './resources';
import type { Services } from './services';

/** The API and the web app, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config, db } = services;
  const app = fastify({
    // Addresses carry invite tokens and the area that an athlete looks at, so a log holds only the route.
    logger: {
      level: config.LOG_LEVEL,
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    requestTimeout: 120_000,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  limitJson(app);

  // The page policies depend on the file served, and are set in webApp.ts.
  await app.register(helmet, {
    contentSecurityPolicy: false,
    crossOriginOpenerPolicy: false,
    frameguard: false,
    hsts: config.PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  if (config.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
  await app.register(multipart);
  await serveOpenApi(app);
  await serveWebApp(app, services);
  serveAppLinks(app, config);
  await mountHandlers(
    app,
    services,
    RESOURCES.flatMap(({ handlers }) => handlers),
  );
  app.get('/healthz', { schema: { hide: true } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  return app;
}
