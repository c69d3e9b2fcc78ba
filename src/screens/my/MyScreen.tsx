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

const ACHIEVEMENTS = [
  { screen: 'Records', icon: 'stopwatch' },
  { screen: 'Badges', icon: 'medal' },
] as const;

const PEOPLE = [
  { screen: 'Companions', icon: 'people' },
  { screen: 'MyTeams', icon: 'shirt' },
  { screen: 'Following', icon: 'megaphone' },
] as const;

function MemberLinks() {
  const { t } = useTexts();
  const entries = useKnownEntries();
  const { clips } = useClips({ quiet: true });
  const eventClips = useEventClips().data ?? [];
  const upcomingCount = useClock((now) => comingEntries(entries, now).length);
  const unreadCount = useUnreadCount();
  const counted = (count: number) => (count > 0 ? String(count) : undefined);
  const unread = unreadCount > 0 ? t('notices.unreadCount', { count: unreadCount }) : undefined;
  const ahead = [
    { screen: 'Notices', icon: 'notifications', value: unread },
    { screen: 'Upcoming', icon: 'ticket', value: counted(upcomingCount) },
    { screen: 'Season', icon: 'calendar' },
    { screen: 'Clips', icon: 'bookmark', value: counted(clips.length + eventClips.length) },
  ] as const;
  return [ahead, ACHIEVEMENTS, PEOPLE].map((links, group) => (
    <RowGroup key={group}>
      {links.map(({ screen, ...row }) => (
        <LinkRow key={screen} {...row} label={t(`screens.${screen}`)} onPress={() => openScreen(screen)} />
      ))}
    </RowGroup>
  ));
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
