import { canReleaseEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useEntryStage } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText } from '../common';
import { CancelEntry } from './CancelEntry';
import { ChangeButton } from './ChangeButton';

/** Withdrawing from a draw, leaving a queue or declining an offer; for a place that is held, releasing or cancelling it. */
export function WaysOut({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const stage = useEntryStage(entry);
  // A place that cost nothing is simply cancelled, which passes it on as well.
  const mayRelease = useClock(
    (now) => entry.paidYen > 0 && canReleaseEntry(entry, now),
    [entry.changeDeadline],
  );
  const wording = (way: 'applied' | 'waitlisted' | 'offered' | 'release' | 'takeBack') => ({
    entry,
    label: t(`entry.wayOut.${way}.label`),
    question: t(`entry.wayOut.${way}.question`),
    message: t(`entry.wayOut.${way}.message`, { fee: format.yen(entry.paidYen) }),
    confirmLabel: t(`entry.wayOut.${way}.confirm`),
    cancelLabel: t('entry.wayOut.notNow'),
    done: t(`entry.wayOut.${way}.done`),
  });

  if (stage === 'applied' || stage === 'waitlisted' || stage === 'offered')
    return <ChangeButton key={stage} change="cancel" {...wording(stage)} />;
  if (stage === 'offer_lapsed') return null;
  return (
    <>
      {stage === 'released' && <ChangeButton change="takeBack" {...wording('takeBack')} />}
      {mayRelease && (
        <ChangeButton change="release" {...wording('release')}>
          <AppText variant="small" color="textSecond" centered>
            {t('entry.wayOut.releaseUntil', { when: format.dateTime(entry.changeDeadline) })}
          </AppText>
        </ChangeButton>
      )}
      <CancelEntry entry={entry} />
    </>
  );
}
