import { appLinkPaths } from '@notebook/model';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../foundations/settings';

/** What iOS and Android read before they let this server's links open the app. */
export function appLinkRoutes(web: FastifyInstance, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;
  if (IOS_APP_ID) {
    const appIDs = [IOS_APP_ID];
    const components = appLinkPaths.map((start) => ({ '/': `${start}*` }));
    web.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs, components }] },
      webcredentials: { apps: appIDs },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    web.get('/.well-known/assetlinks.json', async () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(','),
        },
      },
    ]);
  }
}
