import type { RunEvent } from '@domain/schemas/event';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, Panel, TitledSection } from '../common';
import { FactTable, type LabelledFact } from '../detail/FactTable';
import { OfficialSiteRow } from '../detail/OfficialSiteRow';

export function EventFacts({ event }: { event: RunEvent }) {
  const { t } = useTexts();
  const format = useFormats();
  const { startDate, startTime, endDate, endTime, rainPolicy, level, capacity, officialUrl } = event;
  const { payment, feeYen, applicationDeadline, enteredElsewhere } = event;
  const presence = (isThere: boolean | null) =>
    isThere === null ? null : t(`common.presence.${isThere ? 'yes' : 'no'}`);

  const whenAndWhere: LabelledFact[] = [
    [t('common.fact.date'), format.range(format.date(startDate), format.date(endDate ?? startDate))],
    [t('event.time'), (startTime ?? endTime) && format.range(startTime ?? '', endTime ?? '')],
    [t('common.fact.venue'), event.venue],
    [t('event.meetingPoint'), event.meetingPoint],
    [t('common.fact.station'), event.nearestStation],
  ];
  const onTheDay: LabelledFact[] = [
    [t('event.level'), level && t(`common.eventLevel.${level}`)],
    [t('event.whatToBring'), event.whatToBring],
    [t('event.changingRoom'), presence(event.changingRoom)],
    [t('common.courseFacility.lockers'), presence(event.lockers)],
    [t('event.rain'), rainPolicy && t(`common.rainPolicy.${rainPolicy}`)],
  ];
  const fee = format.joined(
    feeYen !== null && format.yen(feeYen),
    feeYen !== 0 && payment && t(`common.eventPayment.${payment}`),
  );
  const usualDeadline = feeYen === null || enteredElsewhere ? null : t('event.untilStart');
  const applying: LabelledFact[] = [
    [t('common.fact.fee'), fee || null],
    [t('common.fact.capacity'), capacity === null ? null : t('common.people', { count: capacity })],
    [t('event.deadline'), applicationDeadline ? format.dateTime(applicationDeadline) : usualDeadline],
  ];
  const howToApply = event.howToApply ?? (enteredElsewhere && t('event.askOrganiser'));

  return (
    <>
      <TitledSection title={t('event.whenAndWhere')} icon="location">
        <FactTable missing="unknown" facts={whenAndWhere} />
      </TitledSection>
      <TitledSection title={t('event.onTheDay')} icon="bag-handle">
        <FactTable missing="unknown" facts={onTheDay} />
      </TitledSection>
      <TitledSection title={t('event.applying')} icon="create">
        {!!howToApply && (
          <Panel gap="xs">
            <AppText variant="smallBold" color="textSecond">
              {t('event.howToApply')}
            </AppText>
            <AppText selectable>{howToApply}</AppText>
          </Panel>
        )}
        <FactTable missing={enteredElsewhere ? 'unknown' : 'undecided'} facts={applying}>
          {!!officialUrl && <OfficialSiteRow url={officialUrl} />}
        </FactTable>
        <AppText variant="caption" color="textSecond">
          {t('common.japanTime')}
        </AppText>
      </TitledSection>
    </>
  );
}
