import { parse } from 'csv-parse/sync';
import { ANSWERS, entering, RUNNER } from '../entries/support';

const CHILD = { name: '髙﨑 ひなた', nameKana: 'タカサキ ヒナタ', birthDate: '2014-11-02' };

export const FAMILY = {
  answers: undefined,
  guardianConsent: true,
  participants: [
    { isMember: true, runner: RUNNER, answers: ANSWERS },
    { runner: { ...RUNNER, ...CHILD, phone: '' }, answers: { ...ANSWERS, tshirtSize: 'XS' } },
  ],
};

/** Races here are free, so that an entry has its bib and its pass at once. */
export function raceDayAt(context, editor) {
  const { entered, openRace } = entering(context);
  return {
    entered,
    freeRace: (race = {}, distance = {}) => openRace(race, { feeYen: 0, ...distance }),
    passOf: async ({ as, entry }) => (await context.api(`GET /entries/${entry.id}/pass`, { as })).body,
    async exported({ id }, filter = ''): Promise<Record<string, string>[]> {
      const { html } = await editor.get(`/office/races/entrants/export?id=${id}&format=csv${filter}`);
      return parse(html, { bom: true, columns: true });
    },
    preview: (kind: string, subject: string, ...lines: string[]) =>
      editor.upload(`/office/races/upload/${kind}?subject=${subject}`, 'file.csv', lines.join('\n')),
  };
}
