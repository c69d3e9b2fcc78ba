// A race or an event has one page, whose parts are tabs.
import type { FastifyReply } from 'fastify';
import type { Bilingual } from '@domain/vocabulary';
import type { Site } from '../../services/site';
import type { Content } from '../kit/html';
import { sayIn } from '../kit/language';
import { muted, tabs } from '../kit/parts';
import { entryOutlook } from './entryOutlook';
import { officePath, sendOfficePage } from './frame';
import { nameOf, storedRows } from './storedListing';

export const ENTERED_KINDS = ['races', 'events'] as const;
export type EnteredKind = (typeof ENTERED_KINDS)[number];

export const isEnteredKind = (kind: string): kind is EnteredKind => kind === 'races' || kind === 'events';

/** By the last word of their paths. */
const PARTS = {
  edit: { ja: '基本情報', en: 'Details' },
  distances: { ja: '種目', en: 'Distances', isForRaces: true },
  rounds: { ja: '受付期間', en: 'Rounds', isForRaces: true },
  questions: { ja: '質問', en: 'Questions', isForRaces: true },
  entrants: { ja: '申込者', en: 'Entrants' },
  takings: { ja: 'お金', en: 'Money' },
  message: { ja: 'メッセージ', en: 'Message' },
  bibs: { ja: 'ゼッケン', en: 'Bibs', isForRaces: true },
  results: { ja: '結果', en: 'Results', isForRaces: true },
} satisfies Record<string, Bilingual & { isForRaces?: true }>;

export type ListingPart = keyof typeof PARTS;

export const partName = (part: ListingPart): Bilingual => PARTS[part];

export async function sendListingPart(
  site: Site,
  reply: FastifyReply,
  { kind, id, part }: { kind: EnteredKind; id: string; part: ListingPart },
  body: Content,
) {
  const say = sayIn(reply.request.language);
  const rows = await storedRows(site, kind, id);
  const { raceDate, startDate, prefectureCode, withdrawn } = rows[0] ?? {};
  const links = Object.entries(PARTS)
    .filter(([, name]) => kind === 'races' || !('isForRaces' in name))
    .map(([path, name]) => ({
      href: officePath(`${kind}/${path}`, { id }),
      label: say(name),
      isCurrent: path === part,
    }));
  const head = [
    muted(`${raceDate ?? startDate} · ${prefectureCode} · ID: ${id}`),
    await entryOutlook(site, say, kind, id, Boolean(withdrawn)),
    tabs(nameOf(kind, rows), 'tabs', links),
  ];
  return sendOfficePage(reply, kind, body, nameOf(kind, rows), head);
}
