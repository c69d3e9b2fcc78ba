import { LANGUAGES } from '@domain/vocabulary';
import { FactRow, LinkRow, RowGroup, ScreenFrame, Segments, TitledSection } from '@/components/common';
import { AccountExits, AccountStatus } from '@/components/my/AccountSettings';
import { NotificationSettings } from '@/components/my/NotificationSettings';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { chooseLanguage } from '@/stores/preferences';
import { useMember } from '@/stores/session';

export function SettingsScreen() {
  const { t, language } = useTexts();
  const member = useMember();
  return (
    <ScreenFrame>
      {member && <NotificationSettings />}
      <TitledSection title={t('my.settings.language')}>
        <Segments
          label={t('my.settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.languageName.${value}`) }))}
          value={language}
          onChange={chooseLanguage}
        />
      </TitledSection>
      <TitledSection title={t('my.settings.account')}>
        {member ? (
          <>
            <AccountStatus member={member} />
            <AccountExits />
          </>
        ) : (
          <RowGroup>
            <FactRow label={t('my.settings.link')} value={t('my.settings.notLinked')} />
            <LinkRow icon="log-in" label={t('auth.promptAction')} onPress={() => openScreen('SignIn')} />
          </RowGroup>
        )}
      </TitledSection>
    </ScreenFrame>
  );
}
