import { withoutSpaces, type CellType } from '../cells/cellType';
import { choice, prefecture, splitPlace, tick, yesUnlessNo } from '../cells/choices';
import { yen } from '../cells/numbers';
import { identifier, line, listOf, mailAddress, paragraphs, webAddress } from '../cells/text';
import { column } from '../column';

export const idColumn = (ja: string, en: string) =>
  column(ja, en, identifier, {
    aliases: ['ID'],
    hint: { ja: '空欄なら自動で付きます', en: 'Left blank, one is made up' },
  });

export const englishName = column('英語名', 'English name', line(), { aliases: ['名称(英字)', '英語表記'] });

export const imageColumn = column('画像URL', 'Image URL', webAddress, { aliases: ['画像', 'image'] });

export const placeColumns = {
  prefectureCode: column('都道府県', 'Prefecture', prefecture, {
    required: true,
    aliases: ['住所都道府県', '所在地_都道府県', '都道府県名', '開催都道府県', '都道府県コード'],
    spread(text, row) {
      const [prefectureCode, town = ''] = splitPlace(text) ?? [];
      return prefectureCode ? { prefectureCode, town: row.town ? '' : town } : undefined;
    },
  }),
  town: column('市区町村', 'Town', line(), {
    aliases: ['住所市区町村', '所在地_市区町村', '市区町村名', '市町村', 'city'],
  }),
};

export const stationColumn = column('最寄駅', 'Nearest station', line(), {
  aliases: ['最寄り駅', 'station'],
});

const callOffRefund: CellType<number> = {
  ...yen,
  hint: {
    ja: '中止のときに返金する、1人（1組）あたりの金額。空欄は全額、0 は返金なし',
    en: 'What each paid runner or party gets back if it is cancelled. Blank is the whole fee, and 0 is nothing',
  },
  blankSpellings: /^(全額(返金)?|full)$/,
  parse: (text) => (/^(返金)?(なし|無し?)$|^(none|no)$/.test(withoutSpaces(text)) ? 0 : yen.parse(text)),
};

/** What races and events share because people enter them. */
export const enterableColumns = {
  venue: column('会場', 'Venue', line(), { aliases: ['場所名称', '開催場所', '場所'] }),
  nearestStation: stationColumn,
  description: column('説明', 'Description', paragraphs, { aliases: ['概要', '大会概要', '内容'] }),
  officialUrl: column('公式サイト', 'Official site', webAddress, {
    aliases: ['URL', '公式URL', 'ホームページ', 'website'],
  }),
  imageUrl: imageColumn,
  terms: column('申込規約', 'Terms', paragraphs, {
    hint: { ja: '空欄ならサイト共通の規約を使います', en: "Left blank, the site's own terms apply" },
  }),
  hasWaitingList: column('キャンセル待ち', 'Waiting list', yesUnlessNo, {
    hint: { ja: '空欄は「あり」', en: 'Blank is yes' },
  }),
  disruption: column(
    '中止・変更',
    'Cancelled or moved',
    choice({
      cancelled: ['中止', 'Cancelled', 'canceled'],
      moved: ['日程変更', 'Moved', '延期', '変更', 'postponed'],
    }),
    {
      hint: {
        ja: '設定すると申込の受付を止め、申込者にお知らせします。中止では申込が終了します',
        en: 'Setting it stops entries and tells the entrants. Cancelling ends their entries',
      },
    },
  ),
  callOffRefundYen: column('中止時の返金額', 'Refund if cancelled', callOffRefund),
  notice: column('お知らせ', 'Notice', paragraphs),
};

export const housekeepingColumns = {
  reading: column('よみ', 'Reading', line(), {
    aliases: ['読み', 'よみがな', 'ふりがな', 'フリガナ', '名称(カナ)', 'イベント名_カナ'],
    hint: {
      ja: '検索に使う名前の読み。空欄なら自動で付きます',
      en: 'For search. Left blank, it is worked out',
    },
  }),
  aliases: column('別名', 'Other names', listOf(line(), /[;；、\n]/), { aliases: ['通称', '名称(通称)'] }),
  withdrawn: column('掲載停止', 'Withdrawn', tick, { aliases: ['非公開'] }),
  isSample: column('サンプル', 'Sample', tick),
};

export const memberColumn = column('会員メール', 'Member email', mailAddress, {
  required: true,
  aliases: ['メールアドレス', 'メール', '会員メールアドレス'],
});
