import { type RequestHandler, Router } from 'express';
import type { ProductionSettings } from '../../settings';

/** The iOS bundle identifier and the Android package of app.config.ts. */
const PHONE_APP_ID = 'app.shoal.mobile';

function createJsonHandler(body: object): RequestHandler {
  return (_request, response) => void response.json(body);
}

/** Serves the two files with which iOS and Android verify that links to this server may open the phone app. */
export function createAppLinksRouter(
  settings: Pick<ProductionSettings, 'APPLE_TEAM_ID' | 'ANDROID_CERT_SHA256'>,
): Router {
  const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const iosApp = { appIDs: [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`], components: [{ '/': '*' }] };
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: PHONE_APP_ID,
      sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
    },
  };
  return Router()
    .get(
      '/.well-known/apple-app-site-association',
      createJsonHandler({ applinks: { details: APPLE_TEAM_ID ? [iosApp] : [] } }),
    )
    .get('/.well-known/assetlinks.json', createJsonHandler(ANDROID_CERT_SHA256 ? [androidApp] : []));
}
