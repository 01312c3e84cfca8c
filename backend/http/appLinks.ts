import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const UNLISTED = { schema: { hide: true } };
/** Addresses that a browser should open even where the app is installed. */
const NOT_APP_PAGES = ['/photos/*', '/openapi.json'];

/** The files by which iOS and Android learn that this origin's links open the installed app. */
export function serveAppLinks(app: FastifyInstance, config: Config): void {
  if (config.APPLE_APP_IDS.length > 0) {
    const components = [...NOT_APP_PAGES.map((path) => ({ '/': path, exclude: true })), { '/': '*' }];
    app.get('/.well-known/apple-app-site-association', UNLISTED, async () => ({
      applinks: { details: [{ appIDs: config.APPLE_APP_IDS, components }] },
    }));
  }
  if (config.ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', UNLISTED, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_PACKAGE,
          sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
