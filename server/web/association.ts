import type { Routes } from '../http/route-types';

/** Tells iOS and Android that the app may open this origin's invite links. */
export const associationRoutes: Routes = (app, { settings }) => {
  const { appId, appleTeamId, androidFingerprints } = settings;
  const hidden = { schema: { hide: true } };

  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/app/invite/*' }] }],
      },
    }));
  }
  if (androidFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
};
