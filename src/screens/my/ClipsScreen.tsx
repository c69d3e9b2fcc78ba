import type { RunEvent } from '@domain/schemas/event';
import { tokyoDate } from '@domain/time';
import { NoticeBanner, ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { ClippableEventRow } from '@/components/event/ClippableEventRow';
import { ClipRow } from '@/components/my/ClipRow';
import { SearchInstead } from '@/components/search/SearchInstead';
import { useClips, type ShownClip } from '@/hooks/useClips';
import { useClock } from '@/hooks/useClock';
import { useEventClips } from '@/hooks/useFollowing';
import { useTexts } from '@/i18n';
import { sendPendingClips, useClipSending } from '@/stores/clips';

type Row = ShownClip | RunEvent;

export function ClipsScreen() {
  const { t } = useTexts();
  const { query, clips, pendingCount } = useClips();
  const isHeldUp = useClipSending((sending) => sending.isHeldUp);
  const today = useClock(tokyoDate);
  const isOver = ({ race, isWithdrawn }: ShownClip) => isWithdrawn || race.raceDate < today;
  const eventClips = useEventClips();
  const events = (eventClips.data ?? []).map(({ event }) => event);
  const rows: Row[] = [
    ...clips.filter((clip) => !isOver(clip)),
    ...events,
    ...clips.filter(isOver).reverse(),
  ];
  function groupOf(row: Row): string {
    if (!('race' in row)) return t('common.searchKind.events');
    return isOver(row) ? t('my.clips.over') : '';
  }
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), eventClips.refetch()]) }}
        items={rows}
        keyOf={(row) => `${'race' in row ? 'race' : 'event'}/${row.id}`}
        groupOf={groupOf}
        renderItem={(row) => ('race' in row ? <ClipRow clip={row} /> : <ClippableEventRow event={row} />)}
        header={
          isHeldUp &&
          pendingCount > 0 && (
            <NoticeBanner
              tone="warning"
              icon="sync"
              message={t('my.clips.unsent', { count: pendingCount })}
              action={{ label: t('my.clips.sendNow'), onPress: sendPendingClips }}
            />
          )
        }
        empty={
          <SearchInstead
            kind="races"
            icon="bookmark"
            title={t('my.clips.empty')}
            message={t('my.clips.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
