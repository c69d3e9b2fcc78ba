import type { NoticeKind } from '@domain/notices/notice';
import type { ListedNotice } from '@domain/schemas/notice';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { Tone } from '@/theme';
import { AppText, IconDisc, ListingRow, StatusTag, type IconName } from '../common';

type Look = [IconName, Tone];

const PLAIN_LOOK: Look = ['ticket', 'neutral'];
const LOOKS: Partial<Record<NoticeKind, Look>> = {
  won: ['trophy', 'success'],
  offered: ['sparkles', 'brand'],
  paid: ['checkmark-circle', 'success'],
  short: ['card', 'warning'],
  payment_reminder: ['time', 'warning'],
  expired: ['alert-circle', 'error'],
  refund_due: ['cash', 'info'],
  refund_paid: ['cash', 'success'],
  called_off: ['alert-circle', 'error'],
  moved: ['calendar', 'warning'],
  message: ['megaphone', 'info'],
};

export function NoticeRow({ notice }: { notice: ListedNotice }) {
  const { t } = useTexts();
  const format = useFormats();
  const { kind, title, body, createdAt, isRead, entryId } = notice;
  const [icon, tone] = LOOKS[kind as NoticeKind] ?? PLAIN_LOOK;
  const when = useClock((now) => format.moment(createdAt, now));
  return (
    <ListingRow
      leading={<IconDisc name={icon} tone={tone} />}
      tags={
        <>
          {!isRead && <StatusTag tone="brand" label={t('notices.unread')} />}
          <AppText variant="caption" color="textSecond">
            {when}
          </AppText>
        </>
      }
      title={title}
      onPress={() => (entryId ? openScreen('Entry', { id: entryId }) : openScreen('Upcoming'))}
    >
      <AppText variant="small" color="textSecond">
        {body}
      </AppText>
    </ListingRow>
  );
}
