import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { MAP_FRAME_HEADERS, MAP_FRAME_PATH } from '@ows/core/stations/mapFrame';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { serveStationPack } from '../import/servedPack';
import type { Services } from '../services';
import { notFound, Refusal } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
/** On this machine, the map is framed from the server's other loopback name. */
const LOOPBACK = 'http://localhost:* http://127.0.0.1:*';

/** Cross-origin isolated, which the pose model's threads need, and allowed to talk to this origin alone. */
function appHeaders({ MAP_FRAME_ORIGIN = LOOPBACK }: Config): Record<string, string> {
  return {
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
    'content-security-policy': [
      "default-src 'self' blob: data:",
      "script-src 'self' 'wasm-unsafe-eval' blob:",
      "worker-src 'self' blob:",
      "style-src 'self' 'unsafe-inline'",
      `frame-src ${MAP_FRAME_ORIGIN}`,
      "object-src 'none'",
      "base-uri 'self'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}

/** Yandex's script runs here. Unless another origin frames it, the page gets no origin, and so no storage. */
function mapFrameHeaders({ PUBLIC_URL = '' }: Config, { headers }: FastifyRequest): Record<string, string> {
  const framedByAnotherOrigin =
    headers['sec-fetch-dest'] === 'iframe' && /^(same|cross)-site$/.test(String(headers['sec-fetch-site']));
  const sandbox = 'sandbox allow-scripts allow-popups allow-popups-to-escape-sandbox';
  return {
    ...MAP_FRAME_HEADERS,
    'cache-control': 'no-store',
    'content-security-policy': `${sandbox}${framedByAnotherOrigin ? ' allow-same-origin' : ''}; frame-ancestors ${PUBLIC_URL} ${LOOPBACK}`,
  };
}

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true;
}

/** Serves the web build. A browser's navigation gets the app, also where the API has the same path. */
export async function serveWebApp(app: FastifyInstance, services: Services): Promise<void> {
  const { config } = services;
  const ofApp = appHeaders(config);
  const mapFrameHost = config.MAP_FRAME_ORIGIN && new URL(config.MAP_FRAME_ORIGIN).host;

  function sendApp(reply: FastifyReply): void {
    if (!existsSync(join(config.WEB_DIR, 'index.html'))) {
      throw new Refusal(404, 'notBuilt', 'The web app is not built. Run `npm start`.');
    }
    void reply.sendFile('index.html');
  }

  app.addHook('onRequest', (request, reply, next) => {
    // The map's origin must never hold the app, or its storage would be within that script's reach.
    if (request.host === mapFrameHost && request.url.split('?')[0] !== MAP_FRAME_PATH) throw notFound('page');
    const { endpoint } = request.routeOptions.config;
    if (endpoint && !endpoint.download && isNavigation(request)) sendApp(reply);
    else next();
  });

  await app.register(fastifyStatic, {
    root: config.WEB_DIR,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const name = basename(path);
      void reply.headers({
        'cache-control': HASHED_NAME.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
        vary: name.startsWith('index.html') ? 'accept, accept-encoding' : 'accept-encoding',
        ...(name.startsWith(basename(MAP_FRAME_PATH)) ? mapFrameHeaders(config, reply.request) : ofApp),
      });
    },
  });

  serveStationPack(app, services);

  app.setNotFoundHandler((request, reply) => {
    if (!isNavigation(request) || request.host === mapFrameHost) throw notFound('address');
    sendApp(reply);
  });
}
