import { placingWarning, type Located } from '../../places/placing';
import { warn, type Draft } from './draft';

const isSearchedByPlace = (record: object): record is Located => 'nearestStation' in record;

/** Only of rows that speak of the place, so that a sheet of tags or fees is not buried in warnings. */
export function warnIfUnplaced<Row extends object>(draft: Draft<Row>): void {
  if (!isSearchedByPlace(draft.record)) return;
  const speaksOfPlace = !draft.stored || ['town', 'nearestStation'].some((key) => key in draft.rows[0].cells);
  const messages = speaksOfPlace && placingWarning(draft.record);
  if (messages) warn(draft, 'town', messages);
}
