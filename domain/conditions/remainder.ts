// What is left of a sentence once its conditions are taken: 来月に横浜で走れる大会 leaves 横浜.

const PARTICLE = '(?:また|でも|から|[のでにがはをとやかなへも])';
/** Words that only tie conditions together or say what is being searched. */
const FILLER = `(?:${[
  '開催(?:され[るた]|予定|する)?|行われる|(?:参加|出場|エントリー|完走)(?:できる|可能?|したい)|走れる|走りたい|出られる|使える|探(?:す|して(?:い?ます|い?る))|人気|おすすめ',
  'あり|有り?|ある|付き?|つき|向け|歓迎|対象|完備|できる|ok|参加[料費]|料金|予算|距離|スタート',
  '(?:マラソン)?大会|レース|イベント|(?:ランニング|ジョギング)?コース',
].join('|')})`;
const ENGLISH_FILLER =
  /^(?:an?|the|in|on|at|of|for|with|and|or|during|that|is|are|has|fees?|entry|friendly|races?|events?|sessions?|courses?|routes?|runs?|running)$/i;

const ALL_FILLER = new RegExp(`^(?:${FILLER}|${PARTICLE})*$`, 'i');
// Before or after other kana, only の and で are taken for particles: にいがた begins with に.
const LEADING = new RegExp(`^(?:${PARTICLE}?${FILLER})*(?:${PARTICLE}{1,2}(?![ぁ-ゖ])|[ので])?`, 'i');
const TRAILING = new RegExp(`(?:[ので]|(?<![ぁ-ゖ])${PARTICLE})?(?:${FILLER}${PARTICLE}?)*$`, 'i');

const SEPARATOR = /[ ,、。・/&+?!]+/;

/** Names have no plural and no 向け, so "marathons" and 初心者向け are searched for without. */
function searchable(word: string, followsCondition: boolean): string {
  if (ENGLISH_FILLER.test(word) || ALL_FILLER.test(word)) return '';
  if (/^[ -~]+$/.test(word)) return word.replace(/^(marathon|beginner)s$/i, '$1');
  return (followsCondition ? word.replace(LEADING, '') : word).replace(TRAILING, '');
}

export function remainingKeyword(text: string, taken: { start: number; end: number }[]): string {
  const stretches = [0, ...taken.map(({ end }) => end)].map((from, index) =>
    text.slice(from, taken[index]?.start),
  );
  return stretches
    .flatMap((stretch, index) =>
      stretch.split(SEPARATOR).map((word, place) => searchable(word, index > 0 && place === 0)),
    )
    .filter(Boolean)
    .join(' ');
}
