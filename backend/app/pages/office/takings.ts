import type { Cells } from '../../services/listings/column';
import type { ListingSheetName } from '../../services/listings/allSheets';
import { takingsOf } from '../../services/office/takings';
import type { Site } from '../../services/site';
import { grouped, yen } from '../kit/format';
import type { Content } from '../kit/html';
import type { Say } from '../kit/language';
import { notice } from '../kit/parts';

const NOT_REFUNDED = {
  ja: '中止・日程変更をしても「返金」には追加されません。返金する場合は、申込者の書き出しをご利用ください。',
  en: "Cancelling or moving does not list them under Refunds. To pay them back, use the entrants' export.",
};

export const takesEntries = (kind: ListingSheetName) => kind === 'races' || kind === 'events';

export const enteredListing = (kind: ListingSheetName, id: string) =>
  kind === 'races' ? { raceId: id } : { eventId: id };

/** Says how much money is held for a listing, and warns of it once the listing is cancelled or moved. */
export async function takingsNotice(
  site: Site,
  say: Say,
  kind: ListingSheetName,
  [cells]: Cells[],
): Promise<Content> {
  if (!takesEntries(kind) || !cells?.id) return null;
  const { paidEntries, paidYen } = await takingsOf(site, enteredListing(kind, cells.id));
  if (paidEntries === 0) return null;
  const held = say({
    ja: `入金済みの申込は${grouped(paidEntries)}件、合計${yen(paidYen)}です。`,
    en: `Paid entries: ${grouped(paidEntries)}, for ${yen(paidYen)} in all. `,
  });
  return cells.disruption ? notice([held, say(NOT_REFUNDED)], 'error') : notice(held);
}
