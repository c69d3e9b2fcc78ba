import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { clashingClips, warningsFor, type Plan, type WarningKind } from '@/utils/entryWarnings';
import { markedDay } from '@/utils/markedClips';
import { useClips } from './useClips';
import { useClock } from './useClock';
import { useKnownEntries } from './useEntries';

/** Each warning that holds for a plan, with a line for every entry that causes it. */
export function useEntryWarnings(planAt: (now: number) => Plan | null): [WarningKind, string][] {
  const { t } = useTexts();
  const format = useFormats();
  const entries = useKnownEntries();
  const { clips } = useClips({ quiet: true });
  const lines = useClock((now) => {
    const plan = planAt(now);
    const warnings = plan && warningsFor(plan, entries, now);
    const list = (kind: WarningKind, lineOf: (entry: Entry, name: string) => string) =>
      [...new Set(warnings?.[kind].map((entry) => lineOf(entry, format.name(entry.listing))))].join('\n');
    const when = (instant: string | null | undefined) => ({ when: format.moment(instant ?? now, now) });
    const clashes = [
      ...(warnings?.clashes ?? []).map(({ listing }) => listing),
      ...(plan ? clashingClips(plan, clips) : []).map((clip) => ({ ...clip.race, date: markedDay(clip) })),
    ];
    return {
      clashes: [...new Set(clashes.map((other) => `${format.day(other.date)} ${format.name(other)}`))].join(
        '\n',
      ),
      dueBeforeResult: list('dueBeforeResult', ({ paymentDeadline }, name) =>
        format.joined(name, t('entry.payByLine', when(paymentDeadline))),
      ),
      drawnAfterPayment: list('drawnAfterPayment', ({ round }, name) =>
        format.joined(name, t('race.rounds.result', when(round?.resultAt))),
      ),
    };
  });
  return (Object.entries(lines) as [WarningKind, string][]).filter(([, text]) => text !== '');
}
