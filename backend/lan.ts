import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:https';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { toString as drawQrCode } from 'qrcode';
import { generate } from 'selfsigned';
import type { Config } from './config';
import { DAY_MS } from './services';

interface Certificate {
  readonly key: string;
  readonly cert: string;
}

const IP_ADDRESS_NAME = 7;
/** iPhones refuse a certificate that lasts much longer, even past the warning. */
const LIFE_MS = 365 * DAY_MS;

async function makeCertificate(address: string, nowMs: number): Promise<Certificate> {
  const made = await generate([{ name: 'commonName', value: 'Outdoor Workout Station' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(nowMs - DAY_MS),
    notAfterDate: new Date(nowMs + LIFE_MS),
    extensions: [
      // Trusting it must not let its key vouch for other sites.
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME, ip: address }] },
    ],
  });
  return { key: made.private, cert: made.cert };
}

/** The same one for as long as it fits, so that a phone is not warned again at each start. */
export async function certificateFor(address: string, dataDir: string, nowMs: number): Promise<Certificate> {
  const file = join(dataDir, 'lan-certificate.json');
  const kept = await readFile(file, 'utf8')
    .then((text) => {
      const certificate = JSON.parse(text) as Certificate;
      const parsed = new X509Certificate(certificate.cert);
      return parsed.checkIP(address) && Date.parse(parsed.validTo) > nowMs + 30 * DAY_MS ? certificate : null;
    })
    .catch(() => null);
  if (kept) return kept;
  const made = await makeCertificate(address, nowMs);
  await writeFile(file, JSON.stringify(made), { mode: 0o600 });
  return made;
}

/** Serves the same app over HTTPS on the next port, since browsers keep the camera from plain HTTP. */
export async function listenSecurely(app: FastifyInstance, config: Config, address: string): Promise<Server> {
  const certificate = await certificateFor(address, config.DATA_DIR, Date.now());
  const server = createServer({ ...certificate, requestTimeout: app.server.requestTimeout }, app.routing);
  await once(server.listen(config.PORT && config.PORT + 1, config.HOST), 'listening');
  return server;
}

export async function phoneInstructions(url: string, secureUrl: string): Promise<string> {
  return [
    `For a phone build, set EXPO_PUBLIC_API_URL=${url}`,
    '',
    `On a phone on the same Wi-Fi, scan this or open ${secureUrl}`,
    await drawQrCode(secureUrl, { type: 'terminal', small: true }),
    'The browser will warn, because this server made its own certificate. Choose Advanced and Proceed',
    '(on an iPhone, Show Details and Visit This Website).',
  ].join('\n');
}
