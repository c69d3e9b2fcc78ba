import { toRomaji } from 'wanakana';
import { poolOf } from '@domain/entries/guidelines';
import { startBlockOf } from '@domain/raceDay/startBlocks';
import type { CheckInPass } from '@domain/schemas/entry';
import { orNotFound } from '../../core/refusal';
import { seal, unseal } from '../../core/seals';
import type { Runtime } from '../../db/runtime';
import { findEntryRow, ownEntry } from './readEntries';
import { noPass } from './refusals';

/** タカサキ ユウ gives T.Y. A word in kanji keeps its first character, as its reading is not known: 山・花. */
function initialsOf(name: string): string {
  const initials = toRomaji(name.normalize('NFKC'))
    .split(/[\s/=]+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 3)
    .map((letter) => letter.toUpperCase());
  const hasKanji = initials.some((letter) => /\p{Script=Han}/u.test(letter));
  return hasKanji ? initials.join('・') : initials.map((letter) => `${letter}.`).join('');
}

export async function memberPass(runtime: Runtime, userId: string, id: string): Promise<CheckInPass> {
  const { entry, stored, book, memberName } = orNotFound(await findEntryRow(runtime, ownEntry(userId, id)));
  const blocks = poolOf(book.guidelines, stored).distance?.startBlocks ?? [];
  const passes = entry.participants.map((each) => ({
    participantId: each.id,
    isMember: each.isMember,
    codePayload: seal(runtime.secret, 'pass', each.id),
    bibNumber: each.bibNumber ?? '',
    initials: initialsOf(each.runner?.nameKana ?? each.runner?.name ?? memberName ?? ''),
    startBlock: startBlockOf(each, blocks),
  }));
  const [first] = passes;
  if (!entry.hasPass || !first || stored.confirmedAt === null) throw noPass();
  const { codePayload, bibNumber, initials, startBlock } = first;
  return {
    entryId: id,
    codePayload,
    bibNumber,
    initials,
    startBlock,
    issuedAt: stored.confirmedAt,
    listing: entry.listing,
    passes,
  };
}

/** A scanner types like a keyboard, so a Japanese input method may have widened the code. */
const asPrinted = (code: string) => code.normalize('NFKC').trim();

export const participantOfPass = ({ secret }: Runtime, code: string): string | undefined =>
  unseal(secret, 'pass', asPrinted(code));

/** Tells a pass of some other site, or a garbled one, from a name that is looked for. */
export const looksLikePass = (code: string): boolean => /^[!-?A-~]{30,}$/.test(asPrinted(code));
