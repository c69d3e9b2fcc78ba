import { expect, test } from 'vitest';
import { contactWaysIn } from '../contact';

test.each([
  ['スポーツ振興課 ０４３−２４５−５９６８', ['tel:0432455968']],
  ['03(1234)5678 / run@example.org', ['tel:0312345678', 'mailto:run@example.org']],
  ['フォーム（https://example.org/contact?a=1）から', ['https://example.org/contact?a=1']],
  ['〒060-0001 札幌市中央区 平日09:00-17:00', []],
])('finds the ways to reach %s', (contact, hrefs) => {
  expect(contactWaysIn(contact).map(({ href }) => href)).toEqual(hrefs);
});
