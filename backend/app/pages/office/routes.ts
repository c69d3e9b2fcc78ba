import type { Routes } from '../../http/routes';
import { servePages } from '../kit/servePages';
import { editingPages } from './editing';
import { entrantPages } from './entrants';
import { featuredPages } from './featured';
import { listingActionPages } from './listingActions';
import { listPages } from './lists';
import { logPages } from './log';
import { passPages } from './passes';
import { paymentPages } from './payments';
import { refundPages } from './refunds';
import { sheetPages } from './sheets';
import { teamRequestPages } from './teamRequests';
import { textPages } from './texts';
import { toDoPages } from './toDo';
import { uploadPages } from './uploads';

const PAGES = [
  toDoPages,
  listPages,
  editingPages,
  listingActionPages,
  featuredPages,
  sheetPages,
  uploadPages,
  entrantPages,
  paymentPages,
  refundPages,
  passPages,
  teamRequestPages,
  textPages,
  logPages,
];

export const officePages: Routes = async (server, { site }) => {
  await servePages(server, site);
  for (const pages of PAGES) await server.register(pages, { site });
};
