import type { Routes } from '../../http/routes';
import { servePages } from '../kit/servePages';
import { editingPages } from './editing';
import { entryPages } from './entrants/entry';
import { entrantPages } from './entrants/list';
import { featuredPages } from './featured';
import { listingActionPages } from './listingActions';
import { listPages } from './lists';
import { logPages } from './log';
import { mailPages } from './mail';
import { messagePages } from './message';
import { MONEY_PAGES } from './money/routes';
import { distancePages } from './race/distances';
import { drawPages } from './race/draws';
import { questionPages } from './race/questions';
import { roundPages } from './race/rounds';
import { bibPages } from './raceDay/bibs';
import { deskPages } from './raceDay/desk';
import { resultPages } from './raceDay/results';
import { reviewPages } from './reviews';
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
  distancePages,
  roundPages,
  drawPages,
  questionPages,
  featuredPages,
  sheetPages,
  uploadPages,
  entrantPages,
  entryPages,
  ...MONEY_PAGES,
  messagePages,
  mailPages,
  deskPages,
  bibPages,
  resultPages,
  teamRequestPages,
  reviewPages,
  textPages,
  logPages,
];

export const officePages: Routes = async (server, { site }) => {
  await servePages(server, site);
  for (const pages of PAGES) await server.register(pages, { site });
};
