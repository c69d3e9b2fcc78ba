import { invalidInput } from '../../core/refusal';
import { seal, unseal } from '../../core/seals';
import type { Standing } from './ranking';

const badCursor = () =>
  invalidInput('cursor', {
    ja: '続きを読み込めません。最初から検索し直してください',
    en: 'cursor: not one that this search gave. Start again from the first page',
  });

/** Cursors for one ordering. They are signed, so one that was altered or belongs to another ordering is refused. */
export function cursorsFor(secret: string, ordering: string) {
  const purpose = `cursor ${ordering}`;
  return {
    write: (standing: Standing): string =>
      seal(secret, purpose, Buffer.from(JSON.stringify(standing)).toString('base64url')),

    read(cursor: string): Standing {
      const standing = unseal(secret, purpose, cursor);
      if (standing === undefined) throw badCursor();
      return JSON.parse(Buffer.from(standing, 'base64url').toString()) as Standing;
    },
  };
}
