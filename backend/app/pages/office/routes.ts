import type { Routes } from '../../http/routes';
import { forEditors, servePages } from '../kit/servePages';
import { editingPages } from './editing';
import { entrantPages } from './entrants';
import { featuredPages } from './featured';
import { officePath } from './frame';
import { listingActionPages } from './listingActions';
import { listPages } from './lists';
import { logPages } from './log';
import { passPages } from './passes';
import { paymentPages } from './payments';
import { refundPages } from './refunds';
import { sheetPages } from './sheets';
import { teamRequestPages } from './teamRequests';
import { textPages } from './texts';
import { uploadPages } from './uploads';

const CATALOGUE = [listPages, editingPages, listingActionPages, featuredPages, sheetPages, uploadPages];
const DESK = [entrantPages, paymentPages, refundPages, passPages, teamRequestPages, textPages, logPages];

export const officePages: Routes = async (server, { site }) => {
  await servePages(server, site);
  server.get('/', { config: forEditors }, (_request, reply) => reply.redirect(officePath('races')));
  for (const pages of [...CATALOGUE, ...DESK]) await server.register(pages, { site });
};
