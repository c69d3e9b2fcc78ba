import { EmptyNote, QueryView, RowGroup, ScreenFrame, StatusTag, TitledSection } from '@/components/common';
import { ClippableEventRow } from '@/components/event/ClippableEventRow';
import { FollowSwitch } from '@/components/event/FollowSwitch';
import { useFollowedEvents, useFollows } from '@/hooks/useFollowing';
import { useTexts } from '@/i18n';
import { refreshRoutes } from '@/services/apiQueries';
import { openScreen } from '@/services/navigation';

export function FollowingScreen() {
  const { t } = useTexts();
  const follows = useFollows();
  const { data: dates = [] } = useFollowedEvents();
  const empty = (
    <EmptyNote
      icon="people"
      title={t('event.follow.none')}
      message={t('event.follow.noneHint')}
      action={{ label: t('event.follow.search'), onPress: () => openScreen('Search', { kind: 'events' }) }}
    />
  );
  return (
    <ScreenFrame onRefresh={() => refreshRoutes('/me/follows', '/me/followed-events')}>
      <QueryView query={follows} empty={empty}>
        {(followed) => (
          <RowGroup>
            {followed.map((follow) => (
              <FollowSwitch key={follow.id} {...follow} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {dates.length > 0 && (
        <TitledSection title={t('event.follow.dates')} icon="calendar" tone="info">
          {dates.map(({ event, isNew }) => (
            <ClippableEventRow
              key={event.id}
              event={event}
              tag={isNew && <StatusTag tone="brand" label={t('event.follow.isNew')} />}
            />
          ))}
        </TitledSection>
      )}
    </ScreenFrame>
  );
}
