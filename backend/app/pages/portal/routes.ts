import type { Routes } from '../../http/routes';
import { scriptRoutes } from '../kit/scripts';
import { servePages } from '../kit/servePages';
import { accountPages } from './account';
import { articlePages } from './articles';
import { mailedLinkPages } from './mailedLinks';
import { oauthRoutes } from './oauth';
import { payPages } from './pay';
import { planPages } from './plans';
import { signInPages } from './signIn';

const PAGES = [oauthRoutes, signInPages, mailedLinkPages, accountPages, payPages, planPages, articlePages];

export const portalPages: Routes = async (server, { site }) => {
  await servePages(server, site);
  await scriptRoutes(server);
  for (const pages of PAGES) await server.register(pages, { site });
};
