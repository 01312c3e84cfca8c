import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { getProfile, signOut, updateProfile } from '@ows/core/contract/api/accounts';
import { DEFAULT_MAX_BODY_BYTES, RATES } from '@ows/core/contract/api/endpoint';
import { MAP_FRAME_PATH } from '@ows/core/stations/mapFrame';
import { afterAll, describe, expect, it } from 'vitest';
import { PACKAGE_ROOT } from './paths';
import { RESOURCES } from './resources';
import { useTestApi } from './testing/testApi';

const WEB_DIR = mkdtempSync(join(tmpdir(), 'ows-web-'));
const BUNDLE = '/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const FINGERPRINT = Array(32).fill('AB').join(':');
for (const [path, content] of [
  ['/index.html', 'the app'],
  [MAP_FRAME_PATH, 'the map'],
  [BUNDLE, 'code'],
  [`${BUNDLE}.br`, brotliCompressSync('code')],
]) {
  mkdirSync(dirname(WEB_DIR + path), { recursive: true });
  writeFileSync(WEB_DIR + path, content);
}
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const api = useTestApi({
  WEB_DIR,
  MAP_FRAME_ORIGIN: 'https://map.stations.test',
  APPLE_APP_IDS: 'ABCDE12345.test.stations',
  ANDROID_PACKAGE: 'test.stations',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const ENDPOINTS = RESOURCES.flatMap(({ handlers }) => handlers.map(({ endpoint }) => endpoint));
const nameOf = ({ method, path }) => `${method} ${path}`;
const named = (endpoints) => endpoints.map((endpoint) => [nameOf(endpoint), endpoint]);
const anyUrl = ({ path }) => path.replace(/:\w+/g, randomUUID());
const bearer = ({ token }) => ({ authorization: `Bearer ${token}` });

describe('access', () => {
  it('is public for these endpoints alone', () => {
    expect(
      ENDPOINTS.filter(({ access }) => access === 'public')
        .map(nameOf)
        .sort(),
    ).toEqual([
      'GET /auth/account/:id',
      'GET /photos/:id/file',
      'POST /auth/account',
      'POST /auth/invite',
      'POST /auth/reset',
      'POST /auth/reset-link',
      'POST /auth/session',
      'POST /invites/preview',
    ]);
  });

  it.each(named(ENDPOINTS.filter(({ access }) => access === 'athlete')))(
    '%s refuses a stranger',
    async (_, endpoint) => {
      const former = await api.signUp();
      await former.call(signOut);
      for (const headers of [{}, bearer({ token: 'made-up' }), bearer(former)]) {
        const response = await api.inject({ method: endpoint.method, url: anyUrl(endpoint), headers });
        expect([response.statusCode, response.json().code]).toEqual([401, 'signedOut']);
      }
    },
  );
});

describe('limits', () => {
  it.each(named(ENDPOINTS.filter(({ body, upload }) => body || upload)))(
    '%s refuses an oversized body unread',
    async (_, endpoint) => {
      const declared = (endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES) + 5000;
      const headers = {
        ...bearer(await api.signUp()),
        'content-type': 'application/json',
        'content-length': declared,
      };
      const response = await api.inject({
        method: endpoint.method,
        url: anyUrl(endpoint),
        headers,
        payload: '{}',
      });
      expect([response.statusCode, response.json().message]).toEqual([
        413,
        expect.stringMatching(/limit of [\d.]+ [KM]B/),
      ]);
    },
  );

  it("count an athlete's writes together across processes, and leave reads and other athletes alone", async () => {
    const [ann, bo] = [await api.signUp(), await api.signUp()];
    const write = async (athlete) => (await athlete.send(updateProfile, { body: {} })).statusCode;
    const statuses = await Promise.all(Array.from({ length: RATES.write.max + 3 }, () => write(ann)));
    expect(statuses.filter((status) => status !== 200)).toEqual([429, 429, 429]);
    expect([await write(bo), (await ann.send(getProfile)).statusCode]).toEqual([200, 200]);
  });

  it('answer broken JSON and a broken address with a problem', async () => {
    const headers = { 'content-type': 'application/json' };
    for (const request of [
      { method: 'POST', url: '/auth/session', headers, payload: '{"a' },
      { url: '/stations/%zz' },
    ]) {
      const response = await api.inject(request);
      expect([response.statusCode, response.json().code]).toEqual([400, 'invalid']);
    }
  });
});

it('serves every endpoint of the contract, and describes each in OpenAPI', async () => {
  const folder = join(PACKAGE_ROOT, 'core/contract/api');
  const modules = readdirSync(folder).filter((name) => !name.includes('.test.'));
  const exported = (await Promise.all(modules.map((name) => import(join(folder, name))))).flatMap(
    Object.values,
  );
  expect(ENDPOINTS.map(nameOf).sort()).toEqual(
    exported
      .filter((value) => value.access)
      .map(nameOf)
      .sort(),
  );

  const { paths } = (await api.inject({ url: '/openapi.json' })).json();
  for (const { method, path, summary } of ENDPOINTS) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
  expect(paths['/stations/{id}/photos'].post.requestBody.content).toHaveProperty('multipart/form-data');
});

describe('the web app', () => {
  const navigate = (url, headers = {}) =>
    api.inject({ url, headers: { accept: 'text/html,*/*', ...headers } });

  it.each(['/', '/me', '/stations', '/invite/a.b', `/station/${randomUUID()}`])(
    'opens at %s, isolated',
    async (url) => {
      const { statusCode, body, headers } = await navigate(url);
      expect([statusCode, body]).toEqual([200, 'the app']);
      expect(headers).toMatchObject({
        'cross-origin-opener-policy': 'same-origin',
        'cross-origin-embedder-policy': 'require-corp',
        'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval' blob:;"),
        'referrer-policy': 'no-referrer',
        'cache-control': 'no-cache',
      });
    },
  );

  it('serves a hashed file precompressed and for good, and a missing one as 404', async () => {
    const { headers } = await api.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip, br' } });
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(headers['content-type']).toContain('javascript');
    expect((await api.inject({ url: BUNDLE })).body).toBe('code');
    expect((await api.inject({ url: '/gone.js' })).statusCode).toBe(404);
  });

  it("gives the map's page an origin only when another origin frames it", async () => {
    const policy = async (site, dest) =>
      (await navigate(MAP_FRAME_PATH, { 'sec-fetch-site': site, 'sec-fetch-dest': dest })).headers[
        'content-security-policy'
      ];
    expect(await policy('cross-site', 'iframe')).toContain('allow-same-origin');
    for (const opened of [await policy('same-origin', 'iframe'), await policy('cross-site', 'document')]) {
      expect(opened).toMatch(/^sandbox (?!.*allow-same-origin)/);
    }
  });

  it("serves nothing but the map on the map's origin", async () => {
    const host = 'map.stations.test';
    expect((await navigate(MAP_FRAME_PATH, { host })).body).toBe('the map');
    expect((await navigate('/', { host })).statusCode).toBe(404);
  });
});

it('tells iOS and Android which app opens its links', async () => {
  const apple = (await api.inject({ url: '/.well-known/apple-app-site-association' })).json();
  const [android] = (await api.inject({ url: '/.well-known/assetlinks.json' })).json();
  expect(apple.applinks.details[0].appIDs).toEqual(['ABCDE12345.test.stations']);
  expect(android.target).toMatchObject({
    package_name: 'test.stations',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
