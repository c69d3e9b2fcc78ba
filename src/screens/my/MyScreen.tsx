import {
  AppText,
  Column,
  LinkRow,
  NoticeBanner,
  QueryView,
  RowGroup,
  ScreenFrame,
  ScreenTitle,
} from '@/components/common';
import { SummaryCard } from '@/components/my/SummaryCard';
import { Bone, Pulse } from '@/components/skeleton/Bones';
import { useClips } from '@/hooks/useClips';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useEventClips } from '@/hooks/useFollowing';
import { useSummary } from '@/hooks/useMyPages';
import { useUnreadCount } from '@/hooks/useNotices';
import { useTexts } from '@/i18n';
import { MembersOnly } from '@/screens/auth/MembersOnly';
import { refreshRoutes } from '@/services/apiQueries';
import { openScreen } from '@/services/navigation';
import { syncMember } from '@/stores/memberSync';
import { useSession } from '@/stores/session';
import { HERO_HEIGHT } from '@/theme';
import { comingEntries } from '@/utils/entryTarget';

const refresh = () => Promise.all([refreshRoutes('/me/summary', '/me/notices/unread'), syncMember()]);

function Summary() {
  const skeleton = (
    <Pulse>
      <Bone height={HERO_HEIGHT} corner="hero" />
    </Pulse>
  );
  return (
    <Column>
      <QueryView query={useSummary()} skeleton={skeleton}>
        {(summary) => <SummaryCard summary={summary} />}
      </QueryView>
    </Column>
  );
}

function MemberLinks() {
  const { t } = useTexts();
  const entries = useKnownEntries();
  const { clips } = useClips({ quiet: true });
  const eventClips = useEventClips().data ?? [];
  const upcomingCount = useClock((now) => comingEntries(entries, now).length);
  const unreadCount = useUnreadCount();
  const links = [
    { screen: 'Upcoming', icon: 'ticket', count: upcomingCount },
    { screen: 'Season', icon: 'calendar', count: 0 },
    { screen: 'Clips', icon: 'bookmark', count: clips.length + eventClips.length },
    { screen: 'Following', icon: 'megaphone', count: 0 },
    { screen: 'Records', icon: 'stopwatch', count: 0 },
    { screen: 'Badges', icon: 'medal', count: 0 },
    { screen: 'MyTeams', icon: 'shirt', count: 0 },
    { screen: 'Companions', icon: 'people', count: 0 },
  ] as const;
  return (
    <RowGroup>
      <LinkRow
        icon="notifications"
        label={t('screens.Notices')}
        value={unreadCount > 0 ? t('notices.unreadCount', { count: unreadCount }) : undefined}
        onPress={() => openScreen('Notices')}
      />
      {links.map(({ screen, icon, count }) => (
        <LinkRow
          key={screen}
          icon={icon}
          label={t(`screens.${screen}`)}
          value={count > 0 ? String(count) : undefined}
          onPress={() => openScreen(screen)}
        />
      ))}
    </RowGroup>
  );
}

export function MyScreen() {
  const { t } = useTexts();
  const { member, isExpired } = useSession();
  return (
    <ScreenFrame headerless onRefresh={refresh}>
      <Column gap="xs">
        <ScreenTitle title={t('screens.My')} />
        {member && <AppText color="textSecond">{member.displayName}</AppText>}
      </Column>
      <MembersOnly>
        {isExpired && (
          <NoticeBanner
            tone="warning"
            message={t('my.expired')}
            action={{ label: t('auth.signIn'), onPress: () => openScreen('SignIn') }}
          />
        )}
        <Summary />
        <MemberLinks />
      </MembersOnly>
      <RowGroup>
        <LinkRow
          icon="heart"
          tone="neutral"
          label={t('screens.SavedCourses')}
          onPress={() => openScreen('SavedCourses')}
        />
        <LinkRow
          icon="settings"
          tone="neutral"
          label={t('screens.Settings')}
          onPress={() => openScreen('Settings')}
        />
      </RowGroup>
    </ScreenFrame>
  );
}
