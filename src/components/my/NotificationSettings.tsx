import { TOPIC_KEYS, type TopicKey } from '@domain/vocabulary';
import { useTexts } from '@/i18n';
import { pushGateway } from '@/services/pushGateway';
import { askPermission, usePermission } from '@/stores/notificationPermission';
import { chooseTopic, isTopicOn, useTopics } from '@/stores/topics';
import { AppText, NoticeBanner, RowGroup, SwitchRow, TitledSection, type IconName } from '../common';

const TOPIC_ICONS: Record<TopicKey, IconName> = {
  clip_entry_open: 'flag',
  clip_entry_close: 'hourglass',
  payment_deadline: 'card',
  news: 'newspaper',
};

function PermissionBanner() {
  const { t } = useTexts();
  const { permission } = usePermission();
  const { openSettings } = pushGateway;
  if (permission === 'askable') {
    const allow = { label: t('my.settings.allow'), onPress: askPermission };
    return <NoticeBanner icon="notifications" message={t('my.settings.askable')} action={allow} />;
  }
  if (permission !== 'denied') return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="notifications-off"
      title={t('my.settings.denied')}
      message={t(openSettings ? 'my.settings.deniedHint' : 'my.settings.deniedInBrowser')}
      action={openSettings && { label: t('my.settings.openSettings'), onPress: openSettings }}
    />
  );
}

export function NotificationSettings() {
  const { t } = useTexts();
  const topics = useTopics();

  function choose(topic: TopicKey, isOn: boolean) {
    chooseTopic(topic, isOn);
    if (isOn) void askPermission();
  }

  return (
    <TitledSection title={t('my.settings.notifications')}>
      <PermissionBanner />
      <RowGroup>
        {TOPIC_KEYS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            label={t(`common.topicKey.${topic}`)}
            detail={t(`my.settings.topicDetail.${topic}`)}
            checked={isTopicOn(topics, topic)}
            onChange={(isOn) => choose(topic, isOn)}
          />
        ))}
      </RowGroup>
      {topics.hasFailed && (
        <NoticeBanner tone="warning" icon="sync" message={t('my.settings.topicsUnsent')} />
      )}
      {!pushGateway.schedule && (
        <AppText variant="small" color="textSecond">
          {t('my.settings.browserOnly')}
        </AppText>
      )}
    </TitledSection>
  );
}
