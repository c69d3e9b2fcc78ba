import { bookIdOf } from '@domain/entries/entryRecord';
import { groupedDigits } from '@domain/figures';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../../http/routes';
import { startBlocks } from '../../../services/listings/sheets/raceDayColumns';
import { actAsEditor } from '../../../services/office/changeLog';
import { readRace } from '../../../services/office/races';
import { bibsOutOfRange, renumberIntoRanges } from '../../../services/raceDay/bibs';
import { countArrivals } from '../../../services/raceDay/runners';
import { sayIn } from '../../kit/language';
import { fold, heading, link, linkButton, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { help, officePath, sheetLinks } from '../frame';
import { sureBody, sureForm } from '../listingActions';
import { partName, sendListingPart } from '../listingPage';
import { uploadFor } from '../sheets';

const HEADINGS = [
  { ja: '種目', en: 'Distance' },
  { ja: 'ゼッケンの範囲', en: 'Bib range' },
  { ja: '発行済み', en: 'Bibs given' },
  { ja: 'スタートブロック', en: 'Start blocks' },
];

const WORDS = {
  desk: { ja: '当日受付を開く', en: 'Open check-in' },
  notSet: { ja: '未設定', en: 'Not set' },
  sure: { ja: 'これらのゼッケンが変わることを確認しました', en: 'I know that these bibs will change' },
  renumber: { ja: '範囲内に振り直す', en: 'Renumber them' },
  own: { ja: '計測会社のゼッケン番号', en: "The timing company's numbers" },
  paidRunners: { ja: '入金済みの参加者', en: 'Paid runners' },
  hint: {
    ja: '「ゼッケン」の列と、参加者ID・支払番号・会員メール・氏名のいずれかの列があるファイル。「スタートブロック」の列も使えます。',
    en: 'A file with the column Bib, and one of Participant ID, Payment reference, Email and Name. It may have Start block too.',
  },
};

const HELP = [
  {
    ja: 'ゼッケンは入金の確認時に、種目の範囲から順に発行されます。範囲がないか使い切ったときは、どの範囲にも入らない番号になります。',
    en: "A bib is given on payment, from its distance's range. Without a range, or once it runs out, the number is one outside every range.",
  },
  {
    ja: 'スタートブロックは予想タイムで決まり、パスに表示されます。ひとりだけ変えるには、「申込者」からその人を開きます。',
    en: 'The start block follows the estimated time, and is shown on the pass. To change one runner, open them from Entrants.',
  },
  {
    ja: 'ゼッケンを変えてもパスのQRコードは有効なままで、アプリが次に通信したときに新しい番号になります。',
    en: "A changed bib leaves the pass's QR code valid. The app shows the new number when it is next online.",
  },
];

const outOfRange = (count: string) => ({
  ja: `範囲外のゼッケンが${count}件あります`,
  en: `Bibs outside their range: ${count}`,
});

export const bibPages: Routes = async (server, { site }) => {
  server.get(
    '/races/bibs',
    { config: forEditors, schema: { querystring: idParams } },
    async ({ query: { id }, language }, reply) => {
      const say = sayIn(language);
      const race = await readRace(site.db, id);
      const arrivals = await countArrivals(site.db, bookIdOf({ raceId: id }));
      const outside = await bibsOutOfRange(site, race);
      const rows = race.distances.map((distance) => [
        distance.label,
        link(
          officePath('races/distance', { id, distance: distance.id, from: 'bibs' }),
          distance.bibFrom === null ? say(WORDS.notSet) : `${distance.bibFrom}–${distance.bibTo}`,
        ),
        groupedDigits(arrivals.find(({ distanceId }) => distanceId === distance.id)?.expected ?? 0),
        startBlocks.format(distance.startBlocks),
      ]);
      return sendListingPart(site, reply, { kind: 'races', id, part: 'bibs' }, [
        row(linkButton(officePath('passes', { race: id }), say(WORDS.desk))),
        rows.length > 0 && table(say(partName('bibs')), HEADINGS.map(say), rows),
        outside.length > 0 &&
          fold(
            say(outOfRange(groupedDigits(outside.length))),
            sureForm('', say(WORDS.sure), say(WORDS.renumber)),
            true,
          ),
        heading(say(WORDS.own)),
        row(sheetLinks(say(WORDS.paidRunners), 'races/entrants/export', { id, status: 'paid' })),
        uploadFor(say, 'bibs', id, WORDS.hint),
        help(say, ...HELP),
      ]);
    },
  );

  server.post(
    '/races/bibs',
    { config: forEditors, schema: { querystring: idParams, body: sureBody } },
    async ({ query: { id }, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        async (inTransaction) => renumberIntoRanges(inTransaction, await readRace(inTransaction.db, id)),
        (count) =>
          count > 0 && {
            action: 'update',
            section: 'races',
            subject: id,
            detail: { ja: `ゼッケン${count}件を振り直し`, en: `Renumbered ${count} bibs` },
          },
      );
      return reply.redirect(officePath('races/bibs', { id, done: 'saved' }), 303);
    },
  );
};
