import { tokyoDate } from '@domain/time';
import { NoticeBanner, ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { ClipRow } from '@/components/my/ClipRow';
import { SearchInstead } from '@/components/search/SearchInstead';
import { useClips, type ShownClip } from '@/hooks/useClips';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { sendPendingClips, useClipSending } from '@/stores/clips';

export function ClipsScreen() {
  const { t } = useTexts();
  const { query, clips, pendingCount } = useClips();
  const isHeldUp = useClipSending((sending) => sending.isHeldUp);
  const today = useClock(tokyoDate);
  const isOver = ({ race, isWithdrawn }: ShownClip) => isWithdrawn || race.raceDate < today;
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={query}
        items={[...clips.filter((clip) => !isOver(clip)), ...clips.filter(isOver).reverse()]}
        groupOf={(clip) => (isOver(clip) ? t('my.clips.over') : '')}
        renderItem={(clip) => <ClipRow clip={clip} />}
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
