import { Command } from 'commander';
import { isLoopback } from '../core/network';
import { OperatorError, type Settings } from '../core/settings';
import { holdsDemo } from './demo';
import { listeningSettings, serveUntilStopped, SETTINGS_HELP } from './running';
import { withSite } from './withSite';

function refuseUnsafeExposure({ host, publicUrl, smtpUrl, trustProxy }: Settings): void {
  if (isLoopback(host) && isLoopback(new URL(publicUrl).hostname) && !trustProxy) return;
  const missing = [
    !publicUrl.startsWith('https:') &&
      'PUBLIC_URL must be the https address of the site, to protect passwords.',
    !smtpUrl && 'SMTP_URL must name a mail server, to verify addresses and reset passwords.',
  ].filter(Boolean);
  if (missing.length > 0)
    throw new OperatorError(['This site would be public, so:', ...missing].join('\n  '));
}

export const serveCommand = new Command('serve')
  .description('run the real service: the app, the API, the portal and the back office')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => {
    const settings = await listeningSettings(process.env);
    refuseUnsafeExposure(settings);
    await withSite(async (site) => {
      if (await holdsDemo(site)) {
        throw new OperatorError("This is the demo's database, whose passwords are public. Choose another.");
      }
      await serveUntilStopped(site, () => site.log.info({ url: settings.publicUrl }, 'ready'));
    }, settings);
  });
