import fc from 'fast-check';
import { motifsFor } from '@/utils/coverMotifs';
import { newMatches } from '@/utils/newMatches';
import { titleWords } from '@/utils/titleWords';

test.each([
  ['運河ハーフマラソン', 13, '2026-04-01', ['river']],
  ['北海道マラソン', 1, '2026-08-30', ['fields', 'city', 'river']],
  ['茨城ロードレース', 8, '2026-11-03', ['autumn', 'fields', 'city', 'river']],
  ['長野マラソン 海沿い', 20, '2026-01-10', ['coast']],
  ['信州ハーフ', 20, '2026-01-10', ['snow', 'fields', 'forest', 'mountain']],
  ['なはマラソン', 47, '2026-11-03', ['coast']],
])('the cover of %s follows its words, place and season', (name, prefectureCode, date, motifs) => {
  expect(motifsFor({ words: [name], prefectureCode, date })).toEqual(motifs);
});

test.each([
  ['第12回 信州マウントレイル2026', '第12回 |信州|マウントレイル|2026'],
  ['大会選びで見るべき数字', '大会|選びで|見るべき|数字'],
  ['みなと潮風ハーフマラソン', 'みなと|潮風|ハーフ|マラソン'],
  ['「菜の花」リレーマラソン in 房総', '「菜の|花」|リレー|マラソン |in |房総'],
])('%s may break only between its words', (title, words) => {
  expect(titleWords(title).join('|')).toBe(words);
});

test("a title's words are the whole title", () => {
  const letters = fc.constantFrom(...'あのアー山ヶ「」 a1・𠮷😀\n', 'マラソン');
  fc.assert(
    fc.property(fc.string({ unit: letters }), (title) => titleWords(title).join('') === title),
    { seed: 18 },
  );
});

test('a result that only moved up into a long list is not new', () => {
  const items = [...'xabyz'].map((id) => ({ id }));
  expect(newMatches({ items, nextCursor: 'more' }, ['a', 'b'])).toEqual([{ id: 'x' }]);
  expect(newMatches({ items, nextCursor: null }, ['a', 'b'])).toHaveLength(3);
});
