import appLinks from '@domain/appLinks.json';
import { orNotFound } from '../core/refusal';
import { forGuests, type Routes } from '../http/routes';

const { appId, pathPrefixes } = appLinks;

/** The files by which iOS and Android learn that this site's links may open the installed app. */
export const appLinkFiles: Routes = async (server, { site: { settings } }) => {
  server.get('/apple-app-site-association', { config: forGuests }, () => {
    const appIDs = [`${orNotFound(settings.appleTeamId)}.${appId}`];
    return {
      applinks: { details: [{ appIDs, components: pathPrefixes.map((path) => ({ '/': `${path}*` })) }] },
    };
  });

  server.get('/assetlinks.json', { config: forGuests }, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: orNotFound(settings.androidFingerprints),
      },
    },
  ]);
};
