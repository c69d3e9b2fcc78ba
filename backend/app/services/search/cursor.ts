import { createHmac } from 'node:crypto';
import { invalidInput } from '../../core/refusal';
import type { Standing } from './ranking';

const badCursor = () =>
  invalidInput('cursor', {
    ja: '続きを読み込めません。最初から検索し直してください',
    en: 'cursor: not one that this search gave. Start again from the first page',
  });

/** Cursors for one ordering. They are signed, so one that was altered or belongs to another ordering is refused. */
export function cursorsFor(secret: string, ordering: string) {
  const signed = (payload: string) =>
    `${payload}.${createHmac('sha256', secret).update(`cursor\n${ordering}\n${payload}`).digest('base64url').slice(0, 16)}`;

  return {
    write: (standing: Standing): string =>
      signed(Buffer.from(JSON.stringify(standing)).toString('base64url')),

    read(cursor: string): Standing {
      const [payload = ''] = cursor.split('.');
      if (signed(payload) !== cursor) throw badCursor();
      return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Standing;
    },
  };
}
