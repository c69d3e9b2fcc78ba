import { invalidInput } from '../../core/refusal';
import { seal, unseal } from '../../core/seals';
import type { SortPosition } from './ranking';

const badCursor = () =>
  invalidInput('cursor', {
    ja: '続きを読み込めません。最初から検索し直してください',
    en: 'cursor: not one that this search gave. Start again from the first page',
  });

/** Cursors for one ordering. They are signed, so one that was altered or belongs to another ordering is refused. */
export function cursorsFor(secret: string, ordering: string) {
  const purpose = `cursor ${ordering}`;
  return {
    write: (position: SortPosition): string =>
      seal(secret, purpose, Buffer.from(JSON.stringify(position)).toString('base64url')),

    read(cursor: string): SortPosition {
      const position = unseal(secret, purpose, cursor);
      if (position === undefined) throw badCursor();
      return JSON.parse(Buffer.from(position, 'base64url').toString()) as SortPosition;
    },
  };
}
