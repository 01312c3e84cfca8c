import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { notFound, Refusal } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
const MAP_FRAME_NAME = 'map-frame';
const YANDEX = 'https://*.yandex.ru https://*.yandex.net https://yastatic.net';

/** Cross-origin isolated, which the pose model's threads need, and allowed to talk to this origin alone. */
function appHeaders({ MAP_FRAME_ORIGIN = '' }: Config): Record<string, string> {
  return {
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
    'content-security-policy': [
      "default-src 'self' blob: data:",
      "script-src 'self' 'wasm-unsafe-eval' blob:",
      "worker-src 'self' blob:",
      "style-src 'self' 'unsafe-inline'",
      `frame-src 'self' ${MAP_FRAME_ORIGIN}`.trim(),
      "object-src 'none'",
      "base-uri 'self'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}

/** Yandex's script runs here, so on the app's own origin the page is sandboxed, even when opened by itself. */
function mapFrameHeaders({ PUBLIC_URL = '' }: Config, onOwnOrigin: boolean): Record<string, string> {
  return {
    'cross-origin-embedder-policy': 'credentialless',
    'cross-origin-resource-policy': 'cross-origin',
    'referrer-policy': 'strict-origin',
    'content-security-policy': [
      `sandbox allow-scripts allow-popups allow-popups-to-escape-sandbox${onOwnOrigin ? ' allow-same-origin' : ''}`,
      `default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval' ${YANDEX}`,
      `frame-ancestors 'self' ${PUBLIC_URL}`.trim(),
    ].join('; '),
  };
}

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true;
}

/** Serves the web build. A browser's navigation gets the app, also where the API has the same path. */
export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  const ofApp = appHeaders(config);
  const mapFrameHost = config.MAP_FRAME_ORIGIN && new URL(config.MAP_FRAME_ORIGIN).host;

  function sendApp(reply: FastifyReply): FastifyReply {
    if (!existsSync(join(config.WEB_DIR, 'index.html'))) {
      throw new Refusal(404, 'notBuilt', 'The web app is not built. Run `npm start`.');
    }
    return reply.sendFile('index.html');
  }

  app.addHook('onRequest', async (request, reply) => {
    // The map's origin must never hold the app, or its storage would be within that script's reach.
    if (request.host === mapFrameHost && !request.url.startsWith(`/${MAP_FRAME_NAME}`))
      throw notFound('page');
    const { endpoint } = request.routeOptions.config;
    if (endpoint && !endpoint.download && isNavigation(request)) await sendApp(reply);
  });

  await app.register(fastifyStatic, {
    root: config.WEB_DIR,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const name = basename(path);
      void reply.headers({
        ...(name.startsWith(MAP_FRAME_NAME)
          ? mapFrameHeaders(config, reply.request.host === mapFrameHost)
          : ofApp),
        'cache-control': HASHED_NAME.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
        vary: name.startsWith('index.html') ? 'accept, accept-encoding' : 'accept-encoding',
      });
    },
  });

  app.setNotFoundHandler(async (request, reply) => {
    if (!isNavigation(request) || request.host === mapFrameHost) throw notFound('address');
    return sendApp(reply);
  });
}
