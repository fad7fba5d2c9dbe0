import * as z from 'zod';
import { APP_BASE_PATH } from '../../core/links';
import type { HttpApp } from '../http/httpApp';
import type { Settings } from '../settings';

function buildAppleAssociation({ appleAppIds }: Settings) {
  return {
    applinks: {
      details: [
        { appIDs: appleAppIds, components: [{ '/': `${APP_BASE_PATH}/*` }] },
      ],
    },
    webcredentials: { apps: appleAppIds },
  };
}

function buildAndroidAssetLinks({ androidApp }: Settings) {
  if (!androidApp) {
    return [];
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateFingerprints,
      },
    },
  ];
}

export function registerWellKnownRoutes(
  app: HttpApp,
  settings: Settings,
): void {
  app.get(
    '/.well-known/apple-app-site-association',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Associate the iOS app with this domain',
        response: { 200: z.looseObject({}) },
      },
    },
    async () => buildAppleAssociation(settings),
  );

  app.get(
    '/.well-known/assetlinks.json',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Associate the Android app with this domain',
        response: { 200: z.array(z.looseObject({})) },
      },
    },
    async () => buildAndroidAssetLinks(settings),
  );
}
