import { parseFeed } from 'feedsmith';
import { isWebAddress } from '../../services/listings/cells/text';
import { FileFault } from '../faults';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../../services/listings/limits';
import type { Cells } from '../../services/listings/column';
import { MAX_FEED_ITEMS } from '../limits';
import { xmlGuard, xmlText } from '../xmlGuard';
import { feedDate } from './feedDate';
import { firstImage, plainText } from './plainText';

export interface FeedItem {
  /** What the feed knows the item by, even when its address changes. */
  guid: string | undefined;
  url: string;
  /** As a row of a sheet of articles. */
  cells: Cells;
  /** A date that could not be read, and is left out of the cells. */
  oddDate?: string;
}

/** An item as any of the three formats gives it. */
interface RawItem {
  guid?: string;
  link?: string;
  title?: string;
  summary?: string;
  content?: string;
  date?: string;
  image?: string;
  tags?: (string | undefined)[];
  media?: { thumbnails?: { url?: string }[]; contents?: { url?: string; type?: string; medium?: string }[] };
}

const MAX_SUMMARY_LENGTH = 400;
const MAX_TAGS = 20;

const notAFeed = () =>
  new FileFault({
    ja: 'RSS 2.0・RSS 1.0・Atom のフィードではないか、途中で壊れています',
    en: 'This is not an RSS 2.0, RSS 1.0 or Atom feed, or it is damaged',
  });

const isImage = ({ type, medium }: { type?: string; medium?: string }) =>
  Boolean((type ?? medium)?.startsWith('image'));
const isPage = ({ rel = 'alternate' }: { rel?: string }) => rel === 'alternate';

/** In RSS 1.0. The parser would drop an item that this misspells or leaves out. */
const TABLE_OF_CONTENTS = /<((?:\w+:)?items)>\s*<(?:\w+:)?Seq[^]*?<\/\1>/;

function rawFeed(xml: string): { source?: string; base?: string; items: RawItem[] } {
  const { format, feed } = parseFeed(xml.replace(TABLE_OF_CONTENTS, ''));
  if (format === 'json') throw notAFeed();
  if (format === 'atom') {
    const items = (feed.entries ?? []).map((entry) => ({
      guid: entry.id,
      link: entry.links?.find(isPage)?.href,
      title: entry.title?.value,
      summary: entry.summary?.value,
      content: entry.content?.value,
      date: entry.published ?? entry.updated,
      image: entry.links?.find(isImage)?.href,
      tags: entry.categories?.map(({ label, term }) => label ?? term),
      media: entry.media,
    }));
    return { source: feed.title?.value, base: feed.xml?.base ?? feed.links?.find(isPage)?.href, items };
  }
  const items =
    format === 'rdf'
      ? feed.items?.map((item) => ({
          ...item,
          guid: item.rdf?.about,
          summary: item.description,
          content: item.content?.encoded,
          date: item.dc?.dates?.[0],
          tags: item.dc?.subjects,
        }))
      : feed.items?.map((item) => ({
          ...item,
          guid: item.guid?.value,
          link: item.link ?? (isWebAddress(item.guid?.value ?? '') ? item.guid?.value : undefined),
          summary: item.description,
          content: item.content?.encoded,
          date: item.pubDate ?? item.dc?.dates?.[0],
          image: item.enclosures?.find(isImage)?.url,
          tags: item.categories?.map(({ name }) => name),
        }));
  return { source: feed.title, base: feed.link, items: items ?? [] };
}

const absolute = (address: string | undefined, base?: string) =>
  address && !isWebAddress(address) && URL.canParse(address, base)
    ? new URL(address, base).href
    : (address ?? '');

function feedItem(item: RawItem, source: string, base?: string): FeedItem {
  const { title = '', summary = '', content = '', media } = item;
  const url = absolute(item.link, base);
  const image = item.image ?? media?.thumbnails?.[0]?.url ?? media?.contents?.find(isImage)?.url;
  const imageUrl = absolute(image ?? firstImage(summary + content), url);
  const tags = (item.tags ?? []).slice(0, MAX_TAGS).map((tag = '') => plainText(tag, MAX_TAG_LENGTH));
  const publishedAt = item.date ? feedDate(item.date) : '';
  return {
    guid: item.guid,
    url,
    ...(publishedAt === null && { oddDate: item.date }),
    cells: {
      title: plainText(title, MAX_TITLE_LENGTH),
      url,
      summary: plainText(summary, MAX_SUMMARY_LENGTH) || plainText(content, MAX_SUMMARY_LENGTH),
      imageUrl: isWebAddress(imageUrl) ? imageUrl : '',
      source,
      tags: tags.filter(Boolean).join(';'),
      ...(publishedAt !== null && { publishedAt }),
    },
  };
}

export function* parseFeedFile(bytes: Uint8Array): Generator<FeedItem> {
  const xml = xmlText(bytes);
  xmlGuard().end(xml);
  let feed: ReturnType<typeof rawFeed>;
  try {
    feed = rawFeed(xml);
  } catch {
    throw notAFeed();
  }
  if (feed.items.length > MAX_FEED_ITEMS) {
    throw new FileFault({
      ja: `記事が多すぎます（上限は${MAX_FEED_ITEMS}件）`,
      en: `The feed has more than ${MAX_FEED_ITEMS} items`,
    });
  }
  const source = plainText(feed.source ?? '', 200);
  const base = isWebAddress(feed.base ?? '') ? feed.base : undefined;
  for (const item of feed.items) yield feedItem(item, source, base);
}
