import { MAX_KEYWORD_LENGTH } from '@domain/searchLimits';

/** Without control characters or halves of a surrogate pair, which no link can hold. */
export const tidyKeyword = (typed: string): string =>
  typed
    .slice(0, MAX_KEYWORD_LENGTH)
    .replace(/[\u0000-\u001F\uD800-\uDFFF]/gu, ' ')
    .trim();

/** While かなざわ is being typed on a romaji keyboard, the field passes through かなz. */
export const withoutHalfTypedKana = (keyword: string): string =>
  keyword.replace(/([ぁ-ヿ一-鿿]\s?)[a-zａ-ｚ]{1,2}$/, '$1').trim();
