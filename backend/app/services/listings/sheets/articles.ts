import { desc, eq } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import { PICK_TARGETS } from '@domain/vocabulary';
import { existingIds } from '../../../db/database';
import { articles, races } from '../../../db/tables/catalogue';
import { choice } from '../cells/choices';
import { closingMoment, openingMoment } from '../cells/moments';
import { wholeNumber } from '../cells/numbers';
import { identifier, line, listOf, paragraphs, webAddress } from '../cells/text';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { refuseSecondPicks, TARGET_TABLES } from '../picks';
import { refuse, type Draft } from '../planning/draft';
import type { ListingRules } from '../planning/listingRules';
import { listingSheet } from '../planning/listingSheet';
import { checkReferences } from '../planning/references';
import { tableStore } from '../planning/tableStore';
import { column, listColumns, type ColumnsOf } from '../column';
import { housekeepingColumns, idColumn, imageColumn } from './sharedColumns';
import type { PlanContext } from '../sheet';

type ArticleRow = typeof articles.$inferSelect;
type PickFields = Pick<ArticleRow, 'comment' | 'position' | 'targetKind' | 'targetId'>;

const title = column('タイトル', 'Title', line(MAX_TITLE_LENGTH), {
  required: true,
  aliases: ['記事名', '見出し'],
});

const pageColumns: ColumnsOf<Omit<ArticleRow, 'id' | 'kind' | 'title' | keyof PickFields>> = {
  publishedAt: column('公開日時', 'Published at', openingMoment, {
    aliases: ['公開日', '公開開始', '掲載開始', 'date'],
    hint: {
      ja: '例: 2027-03-07 10:00。空欄ならすぐに公開します',
      en: 'Such as 2027-03-07 10:00. Left blank, at once',
    },
  }),
  publishedUntil: column('公開終了', 'Published until', closingMoment, { aliases: ['掲載終了'] }),
  url: column('URL', 'URL', webAddress, { aliases: ['記事URL', 'リンク', 'link'] }),
  body: column('本文', 'Body', paragraphs, {
    hint: {
      ja: 'URLがないときに表示します。空行で段落、「## 」で見出し、「- 」で箇条書きになります',
      en: 'Shown where there is no URL. A blank line parts paragraphs, "## " starts a heading and "- " a list item',
    },
  }),
  summary: column('概要', 'Summary', paragraphs, { aliases: ['要約'] }),
  imageUrl: imageColumn,
  source: column('掲載元', 'Source', line(), { aliases: ['出典', '媒体'] }),
  tags: column('タグ', 'Tags', listOf(line(MAX_TAG_LENGTH))),
  raceIds: column('関連大会ID', 'Related race IDs', listOf(identifier), { aliases: ['関連大会'] }),
  ...housekeepingColumns,
};

export const pickTarget = choice({
  race: ['大会', 'Race'],
  event: ['イベント', 'Event'],
  course: ['コース', 'Course'],
  article: ['記事', 'Article'],
});

const pickColumns: ColumnsOf<PickFields> = {
  comment: column('コメント', 'Comment', paragraphs),
  targetKind: column('対象の種類', 'Points to', pickTarget),
  targetId: column('対象ID', 'Target ID', identifier),
  position: column('表示順', 'Order', wholeNumber(1_000_000)),
};

function check(draft: Draft<ArticleRow>) {
  const { url, body, publishedAt, publishedUntil, targetKind, targetId } = draft.record;
  if (publishedUntil && publishedUntil < publishedAt) {
    refuse(draft, 'publishedUntil', {
      ja: '公開日時より前になっています',
      en: 'This is before it is published',
    });
  }
  if (!targetKind !== !targetId) {
    refuse(draft, targetId ? 'targetKind' : 'targetId', {
      ja: '対象の種類と対象IDは、両方入れてください',
      en: 'Give both what it points to and its id',
    });
  } else if (!url && !body && !targetId) {
    refuse(draft, 'url', {
      ja: '開く先がありません。URLか本文を入れてください',
      en: 'There is nothing to open. Give a URL or a body',
    });
  }
}

async function checkAll(drafts: Draft<ArticleRow>[], context: PlanContext) {
  const { tx } = context;
  const created = drafts.filter(({ stored }) => !stored);
  const taken = await existingIds(
    tx,
    articles,
    created.map(({ record }) => record.id),
  );
  for (const draft of created.filter(({ record }) => taken.has(record.id))) {
    refuse(draft, 'id', {
      ja: '記事と編集部のおすすめに同じIDは使えません',
      en: 'An article and a pick cannot share an id',
    });
  }
  await checkReferences(tx, drafts, 'raceIds', races);
  for (const target of PICK_TARGETS) {
    // A stored id says nothing of the target once its kind has changed.
    const pointing = drafts
      .filter(({ record }) => record.targetKind === target)
      .map((draft) => (draft.stored?.targetKind === target ? draft : { ...draft, stored: undefined }));
    await checkReferences(tx, pointing, 'targetId', TARGET_TABLES[target]);
  }
  await refuseSecondPicks(drafts, context);
}

/** Articles and picks share a table, and each kind sees only its own part. */
const partOfArticles = (
  kind: ArticleRow['kind'],
): Omit<ListingRules<ArticleRow>, 'title' | 'columns' | 'identity'> => ({
  store: tableStore('articles', articles, {
    order: [desc(articles.publishedAt)],
    scope: eq(articles.kind, kind),
  }),
  nameKey: 'title',
  complete({ record, stored }, { now }) {
    const { comment = null, position = null, targetKind = null, targetId = null } = record;
    Object.assign(record, { kind, comment, position, targetKind, targetId });
    record.publishedAt ??= stored?.publishedAt ?? isoInstant(now);
  },
  check,
  checkAll,
});

export const articleSheet = listingSheet({
  ...partOfArticles('magazine'),
  title: { ja: '記事', en: 'Articles' },
  columns: listColumns({ id: idColumn('記事ID', 'Article ID'), title, ...pageColumns }),
  identity: ['title', 'url'],
});

export const pickSheet = listingSheet({
  ...partOfArticles('editors_pick'),
  title: { ja: '編集部のおすすめ', en: "Editors' picks" },
  columns: listColumns({ id: idColumn('おすすめID', 'Pick ID'), title, ...pickColumns, ...pageColumns }),
  identity: ['title', 'targetId'],
});
