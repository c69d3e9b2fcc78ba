// Says whether runners can enter now, and if not, why. It reads what the app reads.
import { momentInWords } from '@domain/dateWording';
import { eventBarrier, raceBarrier, type EntryBarrier } from '@domain/entryBarrier';
import { leadingRound, roundNameIn } from '@domain/rounds';
import type { Bilingual } from '@domain/vocabulary';
import { eventDetail, raceDetail } from '../../services/catalogue/details';
import type { Site } from '../../services/site';
import { html, type Content } from '../kit/html';
import type { Say } from '../kit/language';
import { notice } from '../kit/parts';

type Obstacle = EntryBarrier | 'withdrawn' | 'no_distance' | 'full' | 'waiting';

const OBSTACLES: Record<Obstacle, Bilingual> = {
  withdrawn: {
    ja: '掲載停止中で、アプリに表示されていません。「基本情報」の「掲載を再開」で公開できます。',
    en: 'It is withdrawn, so the app does not show it. Publish it from Details.',
  },
  cancelled: { ja: '中止になっています。', en: 'It is cancelled.' },
  moved: {
    ja: '日程変更になっています。受付を再開するには、「中止・日程変更」で「—」に戻してください。',
    en: 'It is marked as moved. To take entries again, set that back to — under "Cancel or move".',
  },
  entered_elsewhere: {
    ja: '申込は主催者のサイトで受け付けます。',
    en: "It is entered on the organiser's site.",
  },
  no_distance: { ja: '種目がありません。', en: 'It has no distance.' },
  no_fee: {
    ja: '参加料が未定です。無料なら 0 を入れてください。',
    en: 'No fee is set. Give 0 if it is free.',
  },
  unannounced: {
    ja: '受付開始と受付終了の両方が必要です。',
    en: 'It needs both an opening and a closing of entry.',
  },
  opening_soon: { ja: '受付開始前です。', en: 'Entry has not opened yet.' },
  closed: { ja: '受付は終了しています。', en: 'Entry has closed.' },
  full: { ja: '満員です。', en: 'It is full.' },
  waiting: {
    ja: '満員です。キャンセル待ちは受け付けています。',
    en: 'It is full, and its waiting list is open.',
  },
};

interface Outlook {
  obstacle: Obstacle | null;
  remarks: (string | false | null | undefined)[];
}

const fullness = ({ isFull, hasWaitingList }: { isFull: boolean; hasWaitingList: boolean }) =>
  isFull ? (hasWaitingList ? 'waiting' : 'full') : null;

async function raceOutlook(site: Site, say: Say, id: string): Promise<Outlook> {
  const now = site.clock.now();
  const race = await raceDetail(site, id, 'ja');
  const round = leadingRound(race.rounds, now);
  const barrier = raceBarrier(race, now);
  const obstacle =
    barrier === 'no_fee' && race.distances.length === 0 ? 'no_distance' : (barrier ?? fullness(race));
  const moment = (label: Bilingual, instant?: string | null) =>
    instant && `${say(label)}: ${say(momentInWords(instant))}`;
  return {
    obstacle,
    remarks: [
      round && roundNameIn(race, round),
      !obstacle && round?.method === 'lottery' && say({ ja: '抽選', en: 'Lottery' }),
      obstacle === 'opening_soon' && moment({ ja: '受付開始', en: 'Opens' }, round?.opensAt),
      (!obstacle || obstacle === 'closed') && moment({ ja: '締切', en: 'Closing' }, round?.closesAt),
    ],
  };
}

async function eventOutlook(site: Site, id: string): Promise<Outlook> {
  const event = await eventDetail(site, id, 'ja');
  return {
    obstacle: eventBarrier(event, site.clock.now()) ?? fullness({ ...event, isFull: event.placesLeft === 0 }),
    remarks: [],
  };
}

export async function entryOutlook(
  site: Site,
  say: Say,
  kind: 'races' | 'events',
  id: string,
  isWithdrawn: boolean,
): Promise<Content> {
  const { obstacle, remarks }: Outlook = isWithdrawn
    ? { obstacle: 'withdrawn', remarks: [] }
    : await (kind === 'races' ? raceOutlook(site, say, id) : eventOutlook(site, id));
  const verdict = obstacle
    ? { ja: '現在、申し込めません。', en: 'Runners cannot enter now.' }
    : { ja: '現在、申し込めます。', en: 'Runners can enter now.' };
  const why = [obstacle && say(OBSTACLES[obstacle]), remarks.filter(Boolean).join(' · ')].filter(Boolean);
  return notice(html`<strong>${say(verdict)}</strong> ${why.join(' ')}`, obstacle ? 'plain' : 'success');
}
