import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Column,
  Cover,
  Grow,
  IconDisc,
  Inline,
  NoticeBanner,
  PillButton,
} from '@/components/common';
import { useTexts } from '@/i18n';
import { useSession } from '@/stores/session';
import { leaveSignIn, signInAtPortal, useSignIn } from '@/stores/signIn';
import { GUTTER, SPACE } from '@/theme';

const BENEFITS = [
  ['enter', 'flag'],
  ['remind', 'notifications'],
  ['collect', 'medal'],
] as const;

export function SignInScreen() {
  const { t } = useTexts();
  const insets = useSafeAreaInsets();
  const lapsed = useSession(({ member, isExpired }) => (isExpired ? member : null));
  const { isFinishing, hasFailed } = useSignIn();

  useEffect(() => leaveSignIn, []);

  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + GUTTER }]}>
      <Column gap="lg">
        <Cover motifs={['city']} seed="start" shape="hero">
          <AppText variant="subtitle" color="onInk" role="heading">
            {t(lapsed ? 'auth.expiredHeadline' : 'auth.headline')}
          </AppText>
        </Cover>
        <AppText color="textSecond">
          {lapsed ? t('auth.expiredLead', { email: lapsed.email }) : t('auth.lead')}
        </AppText>
      </Column>

      <Column style={styles.benefits}>
        {BENEFITS.map(([benefit, icon]) => (
          <Inline key={benefit} gap="lg">
            <IconDisc name={icon} />
            <Grow>
              <AppText variant="bodyBold">{t(`auth.benefits.${benefit}`)}</AppText>
            </Grow>
          </Inline>
        ))}
      </Column>

      <Column>
        {hasFailed && <NoticeBanner tone="error" message={t('auth.failed')} />}
        <PillButton
          size="large"
          label={t('auth.signIn')}
          busy={isFinishing}
          onPress={() => signInAtPortal('login')}
        />
        <PillButton
          size="large"
          kind="secondary"
          label={t('auth.createAccount')}
          disabled={isFinishing}
          onPress={() => signInAtPortal('create')}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: GUTTER, paddingTop: SPACE.md, gap: SPACE.xxl },
  benefits: { flexGrow: 1 },
});
